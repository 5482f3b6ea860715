import type { Catalogue } from '../en';

export const register: Catalogue['register'] = {
  title: 'Registre des balises',
  progress: 'Vérifiées aujourd’hui : %{checked} sur %{total}',
  lists: {
    label: 'Liste',
    walkingOrder: 'Tournée',
    byCode: 'Par code',
    problems: 'À revoir (%{total})',
  },
  noProblems: 'Toutes les balises sont en place.',
  state: 'État',
  states: { inPlace: 'En place', needsRepair: 'À réparer', outOfUse: 'Hors service' },
  note: 'Note',
  notePlaceholder: 'Pince dévissée, numéro effacé…',
  checkLabel: '%{name} : vérifiée aujourd’hui',
  checkedToday: 'Vérifiée aujourd’hui',
  checkedOn: 'Vérifiée le %{date}',
  neverChecked: 'Pas encore vérifiée',
  showOnMap: 'Voir sur la carte',
  leftOut: { one: 'Retirée de %{count} parcours', other: 'Retirée de %{count} parcours' },
  leftOutDetail: '%{courses}. La balise reprend sa place dès sa remise en service.',
  startLeftOutDetail:
    '%{courses} : aucun départ ne sera imprimé. Choisissez-en un autre dans les réglages du parcours, ou « À réparer » pour le garder sur la carte.',
  empty: {
    title: 'Aucune balise',
    message: 'Chaque balise placée sur la carte mère apparaît ici.',
    action: 'Retour à la carte',
  },
  help: {
    title: 'Conseils pour le registre',
    tips: [
      {
        heading: 'Faire la tournée',
        body: '« Tournée » propose un circuit court, à vol d’oiseau, par toutes les balises depuis le départ. Cochez chaque balise au passage.',
      },
      {
        heading: 'Noter un problème',
        body: 'Touchez une balise pour changer son état et écrire une note. « À revoir » liste les balises à réparer ou hors service. Les notes ne sont jamais imprimées.',
      },
      {
        heading: 'Hors service',
        body: 'La balise disparaît de la carte, des numéros, de la longueur et du carton de contrôle de chaque parcours. Remise « En place », elle retrouve son rang.',
      },
      {
        heading: 'Une balise a été déplacée',
        body: 'Touchez « Voir sur la carte » et déplacez-la. Les parcours dont les pages ont changé sont signalés à réimprimer.',
      },
    ],
  },
};
