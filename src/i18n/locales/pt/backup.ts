import type { Translation } from '../../translation';
import type { backupMessages as english } from '../en/backup';

export const backupMessages: Translation<typeof english> = {
	title: 'Backup',
	status: {
		current: 'Backup em dia',
		uploading: 'Fazendo backup…',
		waiting: 'Nenhum backup ainda',
		paused: 'Backups pausados',
		notConnected: 'Backup não conectado',
		off: 'Backups desativados',
	},
	activeDetail: 'Uma cópia vai para o seu {{provider}} a cada alteração.',
	offDetail:
		'As novas alterações ficam só neste celular. Se perder o aparelho, você perde as alterações.',
	automatic: 'Backup automático',
	lastBackup: 'Último backup',
	noneYet: 'Nenhum ainda',
	retention:
		'O Evenday guarda a cópia mais recente, uma por dia durante duas semanas e uma por mês durante um ano.',
	connect: 'Conectar o {{provider}}',
	disconnect: 'Desconectar o {{provider}}',
	connected: '{{provider}} conectado',
	offer: 'Backup automático e grátis, caso você perca este celular.',
	pausedSince: 'As alterações desde {{date}} estão sem backup.',
	usePhoneData: 'Usar os dados deste celular',
	usePhoneDataDetail: 'Eles viram o backup mais recente',
	phoneDataKept: 'Dados deste celular mantidos',
	deleteAll: 'Excluir todas as cópias na nuvem',
	deleteAllQuestion:
		'Excluir todos os backups do Evenday no {{provider}}, inclusive os de outros celulares? Não dá para desfazer. Este celular mantém os dados, e os backups são desativados.',
	copiesDeleted: 'Cópias excluídas',
	problems: {
		iCloudOff:
			'O iCloud não está disponível. Nos Ajustes do celular, entre no iCloud e ative o iCloud Drive para o Evenday.',
		notConnected:
			'Os backups ficam em uma pasta oculta do seu {{provider}}. O Evenday não vê seus outros arquivos.',
		signInExpired: 'O Evenday perdeu o acesso ao {{provider}}. Conecte de novo.',
		signInFailed: 'Não foi possível entrar no {{provider}}. Tente mais tarde.',
		offline: 'Não foi possível acessar o {{provider}}. Verifique sua conexão.',
		storageFull: 'Seu {{provider}} está cheio. Libere espaço e tente de novo.',
		phoneFull: 'Não foi possível salvar a cópia. Libere espaço neste celular e tente de novo.',
		serviceUnavailable: 'O {{provider}} não está respondendo. Tente em alguns minutos.',
		fileNotFound: 'Essa cópia não está mais no {{provider}}. Escolha outra.',
		downloadPending:
			'O {{provider}} ainda está baixando esta cópia. Fique online e tente em um minuto.',
		recordsDamaged: 'Dados danificados nunca substituem seu último backup.',
		recordsUnreadable:
			'Não foi possível ler os dados deste celular. Tente de novo ou reinicie o aparelho.',
		recordsTooLarge:
			'Seus dados passam dos {{maxSize}} que cabem em um backup. Exporte em CSV para guardar uma cópia.',
	},
	restore: {
		band: 'Restaurar',
		title: 'Restaurar um backup',
		olderCopy: 'Restaurar uma cópia anterior',
		fromFile: 'Restaurar de um arquivo',
		fromFileDetail: 'Uma exportação JSON do iPhone ou Android',
		file: 'Arquivo',
		safetyCopy: 'Voltar aos dados anteriores',
		safetyCopyDetail: 'Cópia de segurança: {{time}}',
		safetyCopyRestored: 'Dados anteriores restaurados',
		restored: 'Backup restaurado',
		failed: 'Não foi possível restaurar o backup, e nada mudou. Verifique o espaço livre do celular e tente de novo.',
		checking: 'Verificando o backup…',
		restoring: 'Restaurando…',
		noCopies: 'Nenhum backup encontrado',
		noCopiesDetail: 'Confira se esta é a conta do {{provider}} que você usava.',
		otherAccount: 'Usar outra conta',
		thisPhone: 'Este celular',
		otherInstall: 'Dados anteriores ou outro celular',
		latest: 'Backup mais recente',
		copyDetail_one: '{{entries}} lançamento · {{size}}',
		copyDetail_other: '{{entries}} lançamentos · {{size}}',
		showOlder_one: 'Mostrar {{count}} cópia anterior',
		showOlder_other: 'Mostrar {{count}} cópias anteriores',
		deleteGroup_one: 'Excluir esta cópia',
		deleteGroup_other: 'Excluir estas cópias',
		deleteGroupQuestion_one: 'Excluir {{count}} cópia do {{provider}}? Não dá para desfazer.',
		deleteGroupQuestion_other:
			'Excluir {{count}} cópias do {{provider}}? Não dá para desfazer.',
		listTitle: 'Seus backups',
		safetyCopyQuestion:
			'Tudo o que você adicionou ou alterou depois da cópia de segurança ({{time}}) sai do app. Seus dados atuais viram a nova cópia de segurança.',
		safetyCopyConfirm: 'Voltar',
	},
	size: {
		kilobytes: '{{value}} kB',
		megabytes: '{{value}} MB',
	},
	conflict: {
		found: 'Outro backup foi encontrado',
		foundDetail: '{{time}} · Compare com este celular.',
		title: 'Escolha os dados',
		intro: 'Este celular já tem dados. O backup substituiria todos eles.',
		entries: 'Lançamentos',
		latestEntry: 'Último lançamento',
		noEntry: 'Nenhum',
		useBackup: 'Usar o backup',
		footnote: 'Nada se perde: o backup continua onde está, e a restauração pode ser desfeita.',
	},
	refusals: {
		empty: 'Este arquivo está vazio.',
		tooLarge: 'Este arquivo passa do limite de {{maxSize}}.',
		tooDeep: 'Este arquivo tem níveis demais para ser um backup do Evenday.',
		truncated: 'Este backup está incompleto: falta o final.',
		foreign: 'Este arquivo não é um backup do Evenday.',
		newerVersion: 'Este backup é de uma versão mais nova do Evenday. Atualize o app primeiro.',
		malformed: 'Este backup contém um valor inválido.',
		brokenReference:
			'Este backup cita uma categoria, carteira ou outro item que não está nele.',
		duplicateId: 'Este backup contém o mesmo item duas vezes.',
		periodsNotContiguous: 'Os meses deste backup se sobrepõem ou têm lacunas.',
	},
	nothingChanged: 'Nada mudou neste celular.',
	refusalLocation: 'Local: {{path}}',
	damage: {
		title: 'Há dados danificados',
		months: 'Não é possível ler os lançamentos de {{months}}.',
		rolledBack: 'Alterações recentes foram perdidas. Último salvamento íntegro: {{time}}.',
		repair: 'Reparar com o backup',
		repaired: 'Dados reparados',
		repairUnavailable:
			'Nenhum backup corresponde aos lançamentos danificados. Restaure uma cópia inteira ou continue sem eles.',
		accept: 'Continuar sem esses dados',
		acceptQuestion:
			'Continuar sem os dados danificados? Seus backups atuais são mantidos, e novos passam a ser feitos.',
		restoreAll: 'Restaurar uma cópia inteira',
	},
	recovery: {
		unreadable: {
			title: 'Não foi possível abrir seus dados',
			detail: 'O armazenamento do celular não respondeu. Nada foi excluído. Tente de novo ou reinicie o aparelho.',
		},
		damaged: {
			title: 'Seus dados estão danificados',
			detail: 'O Evenday não consegue ler os arquivos neste celular e não mexeu neles. Um backup ou um arquivo exportado traz seus dados de volta.',
		},
		newerVersion: {
			title: 'Atualize o Evenday',
			detail: 'Seus dados foram salvos por uma versão mais nova do Evenday. Eles estão intactos e abrem assim que você atualizar o app.',
		},
		erase: 'Apagar e começar do zero',
		eraseQuestion:
			'Apagar os dados do Evenday neste celular? Não dá para desfazer. Seus backups na nuvem são mantidos.',
		eraseConfirm: 'Apagar',
	},
	export: {
		title: 'Exportar',
		json: {
			band: 'Tudo',
			detail: 'Lançamentos, recorrentes, carteiras, cofre, ativos e ajustes em um só arquivo. Use “Restaurar de um arquivo” para abri-lo no iPhone ou Android.',
			action: 'Exportar como JSON',
		},
		csv: {
			band: 'Para planilhas',
			detail: 'Uma linha por lançamento, com data, valor, categoria e nota. Abre no Excel, Numbers ou Planilhas Google.',
			action: 'Exportar como CSV',
		},
		preparing: 'Preparando o arquivo…',
		unlock: 'A exportação faz parte do Premium',
		unlockDetail: 'Backup na nuvem e restauração são sempre grátis.',
		footnote: 'Os arquivos exportados não são criptografados. Quem receber um poderá lê-lo.',
		failed: 'Não foi possível criar o arquivo. Verifique o espaço livre do celular e tente de novo.',
		damaged:
			'Alguns lançamentos estão ilegíveis, e o arquivo ficaria incompleto. Repare-os antes em Backup.',
	},
};
