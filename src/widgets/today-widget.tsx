/** Drawn to a bitmap by react-native-android-widget: only its primitives work here, and no hooks. */
import type { ReactElement } from 'react';
import {
	FlexWidget,
	SvgWidget,
	TextWidget,
	type FlexWidgetStyle,
	type HexColor,
} from 'react-native-android-widget';

import { getFittedFontSize } from '@/components/ui/figure';
import type { ColorName, Palette } from '@/theme/palette';

import {
	APP_LINKS,
	type FigureContent,
	type NoticeContent,
	type WidgetContent,
} from './widget-content';

// Sizes are in dp.
const PADDING = 16;
const BUTTON_SIZE = 48;
const BUTTON_GAP = 12;
const MIN_HEIGHT_FOR_BAR = 84;
const MIN_HEIGHT_FOR_DETAILS = 150;

const REGULAR_FONT = 'Lexend_400Regular';
const SEMIBOLD_FONT = 'Lexend_600SemiBold';

type Colors = Record<ColorName, HexColor>;
type Size = { width: number; height: number };
type FigureProps = Size & { content: FigureContent; colors: Colors };

function getCardStyle(colors: Colors): FlexWidgetStyle {
	return {
		width: 'match_parent',
		height: 'match_parent',
		justifyContent: 'center',
		paddingHorizontal: PADDING,
		borderRadius: 20,
		backgroundColor: colors.ground,
	};
}

function NoteText({ text, colors }: { text: string; colors: Colors }): ReactElement {
	return (
		<TextWidget
			text={text}
			maxLines={2}
			truncate="END"
			style={{ fontFamily: REGULAR_FONT, fontSize: 12, color: colors.muted }}
		/>
	);
}

function NoticeCard({ content, colors }: { content: NoticeContent; colors: Colors }): ReactElement {
	return (
		<FlexWidget
			clickAction="OPEN_URI"
			clickActionData={{ uri: content.link }}
			accessibilityLabel={`${content.title}. ${content.message}`}
			style={getCardStyle(colors)}
		>
			<TextWidget
				text={content.title}
				maxLines={1}
				truncate="END"
				style={{ fontFamily: SEMIBOLD_FONT, fontSize: 15, color: colors.accent }}
			/>
			<NoteText text={content.message} colors={colors} />
		</FlexWidget>
	);
}

function SpendingBar({ content, colors, width }: FigureProps): ReactElement {
	const shape = { height: 5, borderRadius: 3 };
	const fillColor = content.status === 'under' ? colors.muted : colors[content.status];
	const fillWidth = Math.round(width * content.spentRatio);
	return (
		<FlexWidget style={{ ...shape, width, marginTop: 4, backgroundColor: colors.chip }}>
			{fillWidth > 0 && (
				<FlexWidget style={{ ...shape, width: fillWidth, backgroundColor: fillColor }} />
			)}
		</FlexWidget>
	);
}

function FigureColumn(props: FigureProps): ReactElement {
	const { content, colors, width, height } = props;
	const { status, title, amount } = content;
	const hasBar = height >= MIN_HEIGHT_FOR_BAR;
	return (
		<FlexWidget style={{ width }}>
			<FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
				{status !== 'under' && (
					<FlexWidget
						style={{
							width: 8,
							height: 8,
							borderRadius: 4,
							marginRight: 6,
							backgroundColor: colors[status],
						}}
					/>
				)}
				<TextWidget
					text={title.toUpperCase()}
					maxLines={1}
					truncate="END"
					style={{
						fontFamily: REGULAR_FONT,
						fontSize: 11,
						letterSpacing: 0.5,
						color: colors.muted,
					}}
				/>
			</FlexWidget>
			<TextWidget
				text={amount}
				maxLines={1}
				allowFontScaling={false}
				style={{
					fontFamily: SEMIBOLD_FONT,
					fontSize: getFittedFontSize(amount, width, hasBar ? 32 : 22),
					color: status === 'over' ? colors.over : colors.ink,
				}}
			/>
			{hasBar && <SpendingBar {...props} />}
		</FlexWidget>
	);
}

function LogButton({ label, colors }: { label: string; colors: Colors }): ReactElement {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
		<circle cx="24" cy="24" r="24" fill="${colors.accent}"/>
		<path d="M24 16v16M16 24h16" stroke="${colors.onAccent}" stroke-width="2.4" stroke-linecap="round"/>
	</svg>`;
	return (
		<SvgWidget
			svg={svg}
			clickAction="OPEN_URI"
			clickActionData={{ uri: APP_LINKS.log }}
			accessibilityLabel={label}
			style={{ width: BUTTON_SIZE, height: BUTTON_SIZE, marginLeft: BUTTON_GAP }}
		/>
	);
}

function FigureCard(props: FigureProps): ReactElement {
	const { content, colors, width, height } = props;
	return (
		<FlexWidget
			clickAction="OPEN_APP"
			accessibilityLabel={content.spokenSummary}
			style={getCardStyle(colors)}
		>
			<FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
				<FigureColumn {...props} width={width - 2 * PADDING - BUTTON_GAP - BUTTON_SIZE} />
				<LogButton label={content.logLabel} colors={colors} />
			</FlexWidget>
			{height >= MIN_HEIGHT_FOR_DETAILS && (
				<FlexWidget style={{ marginTop: 12 }}>
					{content.details.map((text) => (
						<NoteText key={text} text={text} colors={colors} />
					))}
				</FlexWidget>
			)}
		</FlexWidget>
	);
}

type TodayWidgetProps = Size & { content: WidgetContent; palette: Palette };

export function TodayWidget({ content, palette, ...size }: TodayWidgetProps): ReactElement {
	const colors = palette as Colors;
	if (content.type === 'notice') return <NoticeCard content={content} colors={colors} />;
	return <FigureCard {...size} content={content} colors={colors} />;
}
