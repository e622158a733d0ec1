import type { Translation } from '../../translation';
import type { notificationsMessages as english } from '../en/notifications';

export const notificationsMessages: Translation<typeof english> = {
	previewCaption: 'Prévia: amanhã, se você não gastar mais nada hoje',
	footnote:
		'As notificações são criadas neste celular, sem servidor. Elas podem mostrar valores na tela bloqueada.',
	permission: {
		missing: 'Nada é enviado até você permitir as notificações do Evenday.',
		openSettings: 'Abrir ajustes do sistema',
		allow: 'Permitir notificações',
		failed: 'Não deu certo. Permita as notificações do Evenday nos ajustes do celular.',
	},
	morning: {
		name: 'Aviso da manhã',
		hint: 'Quanto você pode gastar, todo dia às {{time}}',
	},
	weekly: {
		name: 'Resumo semanal',
		hint: 'Dias abaixo e acima da verba e sua autonomia, toda segunda às {{time}}',
		title: 'Sua semana: {{range}}',
		allUnder_one: '{{count}} dia abaixo da verba, nenhum acima.',
		allUnder_other: '{{count}} dias abaixo da verba, nenhum acima.',
		allOver_one: '{{count}} dia acima da verba.',
		allOver_other: '{{count}} dias acima da verba.',
		mixed_one: '{{count}} dia abaixo da verba, {{overDayCount}} acima.',
		mixed_other: '{{count}} dias abaixo da verba, {{overDayCount}} acima.',
	},
	over: {
		name: 'Alerta de verba excedida',
		hint: 'Quando você passa da verba de hoje, no máximo uma vez por dia',
		title: '{{amount}} acima da verba de hoje',
		short: 'Faltam {{amount}} no mês.',
	},
	runway: {
		shorter: 'Autonomia: {{days}}, {{difference}} a menos.',
		longer: 'Autonomia: {{days}}, {{difference}} a mais.',
		unchanged: 'Autonomia: {{days}}, sem mudança.',
		noBaseline: 'Autonomia: agora {{days}}.',
		notEnoughData: 'Autonomia: ainda sem dados suficientes.',
		noAssets: 'Autonomia: nenhum ativo incluído.',
		unlimited: 'Autonomia: sem fim à vista.',
	},
};
