import type { Catalogue } from '../en';

export const lessonPack: Catalogue['lessonPack'] = {
  title: 'Dossier de séance',
  courses: 'Parcours',
  chosenCount: '%{chosen} sur %{total}',
  allCourses: 'Tous les parcours',
  wholeSet: 'Toute la série « %{name} »',
  copies: 'Exemplaires par parcours',
  mapsPerSheet: 'Cartes par feuille',
  cards: 'Cartons vierges',
  cardOptions: {
    onMap: 'Sur la carte',
    table: 'Tableaux à part',
    grid: 'Grilles à part',
    none: 'Aucun',
  },
  cardHints: {
    onMap: 'Des cases au bord de chaque carte',
    table: 'Une ligne par balise, avec sa définition',
    grid: 'Des cartons classiques, plusieurs par feuille',
    none: 'Seulement les cartes',
  },
  hideCodes: 'Masquer les codes',
  hideCodesHint: 'Les élèves notent ce qu’ils trouvent',
  teacherPages: 'Pour l’enseignant',
  answerKey: 'Corrigé',
  answerKeyHint: 'Tous les parcours, exercices compris',
  flagList: 'Carte et liste de pose',
  flagListHint: 'Toutes les balises de ces parcours',
  teamGrid: 'Suivi des équipes',
  teamGridHint: 'Un tableau des équipes et des parcours',
  teams: 'Équipes',
  markers: 'Balises à imprimer',
  markersHint: 'Avec le code, la réponse et le motif',
  noneChosen: 'Choisissez au moins un parcours.',
  exceptions: {
    cutOff: 'Parcours en partie coupés ou recouverts : %{names}.',
    fewerPerSheet: 'Parcours avec moins de cartes par feuille, pour garder l’échelle : %{names}.',
    separateCard: 'Pas de place pour le carton près de la carte, il est imprimé à part : %{names}.',
  },
  reducedScale: 'Tous les parcours tiennent au 1:%{scale}. Seul ce dossier utilise cette échelle.',
  restoreScale: 'Garder l’échelle d’origine',
  emptyKey:
    'Ces balises n’ont ni pince ni réponse à vérifier. Masquez les codes pour que les élèves les notent, ou ajoutez des pinces dans « Mon matériel ».',
  empty: {
    title: 'Aucun parcours',
    body: 'Ajoutez un parcours avec des balises, ou toute une série, avec « + Parcours ».',
  },
  teacherBadge: 'ENSEIGNANT',
  flagListTitle: 'Balises à poser',
  flagHung: 'Posée',
  flagCollected: 'Retirée',
  team: 'Équipe',
  teamGridLegend: 'Heure de départ au-dessus du trait, de retour en dessous',
  markerNotice: 'Balise d’orientation. Merci de la laisser en place.',
  help: {
    title: 'Conseils pour le dossier',
    tips: [
      {
        heading: 'Un seul PDF pour la séance',
        body: 'Les cartes et cartons des élèves viennent d’abord, puis vos propres pages. Les pages des élèves ne montrent jamais de motif de pince, de réponse ni de code masqué.',
      },
      {
        heading: 'Économiser le papier',
        body: 'Avec 2 ou 4 cartes par feuille, chaque carte est cadrée sur son parcours et reste à l’échelle. Découpez le long des pointillés. Si un parcours manque de place, une échelle plus petite est proposée.',
      },
      {
        heading: 'Suivi des équipes',
        body: 'Notez l’heure de départ d’une équipe au-dessus du trait, et son heure de retour en dessous. Une case à moitié remplie signale une équipe encore dehors.',
      },
      {
        heading: 'Ni balises ni pinces ?',
        body: 'Imprimez les balises et accrochez-les. Les élèves recopient le motif ou la réponse dans la case, au crayon.',
      },
    ],
  },
};
