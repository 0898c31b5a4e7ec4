import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  notifications: 'Notifiche',
  unread: 'Da leggere',
  markAllRead: 'Segna tutto come letto',
  none: 'Nessuna notifica',
  noneCaption: 'Qui trovi le novità per te. I messaggi sono nelle tue chat.',
  somethingNew: 'C’è una novità per te',
  account: 'Account',
  passwordReset: 'La tua password è stata reimpostata',
  resetByAdmin: 'Da {{name}}, {{when}}. Se non l’hai chiesto, avvisa il tuo responsabile.',
  resetByOperator: 'Dal gestore del server, {{when}}. Se non l’hai chiesto, avvisa il tuo responsabile.',
  understood: 'Ho capito',
  allow: 'Consenti',
  'permission.undecided': 'Ricevi notifiche anche in altre app',
  'permission.denied': 'Le notifiche sono bloccate nelle impostazioni del dispositivo e compaiono solo nell’app',
  'permission.unavailable':
    'Qui le notifiche compaiono solo nell’app. Un browser richiede un indirizzo https:// e, su iPhone, l’app nella schermata Home',
  quietHours: 'Ore di silenzio',
  quietHoursHint: 'Nessuna notifica fuori dall’app',
  from: 'Dalle',
  until: 'Alle',
  closedApp:
    'Un’app chiusa non può essere riattivata, perché i tuoi messaggi non passano da servizi esterni. Le notifiche arrivano allora in ritardo o solo all’apertura. Se è urgente, telefona.',
  'refusal.quiet-hours-empty': 'Inizio e fine non possono coincidere',
} satisfies Translation<typeof en>;
