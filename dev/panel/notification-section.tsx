import dayjs from 'dayjs';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ExpandableRow } from '@/components/forms/expandable-row';
import { SwitchRow } from '@/components/forms/switch-row';
import { Row } from '@/components/ui/row';
import type { ScheduledNotification } from '@/services/notifications/notification-service';

import { PanelSection, type SectionProps } from './panel-section';

type NotificationListProps = { notifications: ScheduledNotification[]; rowTestID: string };

function NotificationList({ notifications, rowTestID }: NotificationListProps): ReactElement[] {
	return notifications.map(({ title, body, deliveryTimeMs }, index) => (
		<Row
			// An id is delivered twice if the dev clock moves back.
			key={index}
			testID={rowTestID}
			title={title}
			subtitle={`${dayjs(deliveryTimeMs).format('D MMM HH:mm')} · ${body}`}
		/>
	));
}

export function NotificationSection({ tools }: SectionProps): ReactElement {
	const service = tools.services.notifications;
	const { permission, promptResult, pending, delivered } = useStore(service.store);

	useEffect(() => {
		service.deliverDueNotifications();
		return tools.app.localTime.subscribe(service.deliverDueNotifications);
	}, [service, tools]);

	return (
		<PanelSection
			title="Notifications"
			status={`Permission: ${permission}`}
			actions={{
				'Grant permission': () => service.setPermission('granted'),
				'Deny permission': () => service.setPermission('denied'),
				'Reset permission': () => service.setPermission('requestable'),
				'Clear delivered': service.dismissDeliveredNotifications,
			}}
		>
			<SwitchRow
				title="Refuse the permission prompt"
				value={promptResult === 'denied'}
				onChange={(value) =>
					service.store.setState({ promptResult: value ? 'denied' : 'granted' })
				}
			/>
			<ExpandableRow
				label="Scheduled"
				value={String(pending.length)}
				renderPicker={() => (
					<NotificationList notifications={pending} rowTestID="dev-scheduled" />
				)}
			/>
			<Row title="Delivered" value={String(delivered.length)} />
			<NotificationList notifications={delivered} rowTestID="dev-delivered" />
		</PanelSection>
	);
}
