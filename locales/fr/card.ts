import type { Catalogue } from '../en';

export const card: Catalogue['card'] = {
  title: 'Carton de contrôle',
  keyBadge: 'CORRIGÉ',
  timeLimit: 'Temps limite : %{minutes} min',
  latePenalty: {
    one: 'Pénalité : %{count} point par minute de retard',
    other: 'Pénalité : %{count} points par minute de retard',
  },
  shortPoints: { one: '%{count} pt', other: '%{count} pts' },
  reserveBox: 'R%{number}',
  columns: {
    number: 'N°',
    code: 'Code',
    description: 'Définition',
    points: 'Points',
    answer: 'Réponse',
    punch: 'Poinçon',
  },
  fields: {
    name: 'Nom',
    class: 'Classe',
    start: 'Départ',
    finish: 'Arrivée',
    time: 'Temps',
    points: 'Points',
    penalty: 'Pénalité',
    total: 'Total',
  },
  punches: 'Cases à poinçonner',
  blank: 'Vierge',
  key: 'Corrigé',
  style: 'Style du carton',
  styles: { table: 'Tableau', grid: 'Grille' },
  exportCard: 'Exporter ce carton',
  extent: { one: '%{controls} sur %{count} page', other: '%{controls} sur %{count} pages' },
  summary: 'Balises du carton : %{controls}',
  empty: {
    title: 'Aucune balise',
    body: 'Ajoutez des balises : le carton se remplit tout seul.',
  },
  help: {
    title: 'Conseils pour le carton',
    tips: [
      {
        heading: 'Vierge ou corrigé',
        body: 'Distribuez le carton vierge. Le corrigé y ajoute les motifs des pinces, les réponses et les codes masqués : gardez-le pour la correction.',
      },
      {
        heading: 'Tableau ou grille',
        body: 'Le tableau a une ligne par balise, avec sa définition. La grille est le carton classique, imprimé en plusieurs exemplaires par page. Dans les deux cas, les cases longent un bord, à portée de pince.',
      },
      {
        heading: 'Toujours à jour',
        body: 'Le carton suit le parcours. Changez l’ordre des balises ou une pince, et tous les cartons concernés changent aussi.',
      },
      {
        heading: 'Course au score',
        body: 'Le carton indique les points de chaque balise, avec une ligne pour la pénalité et une pour le total. Le temps limite et la pénalité se trouvent dans les réglages du parcours.',
      },
    ],
  },
};
