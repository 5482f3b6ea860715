import type { Catalogue } from '../en';

export const trash: Catalogue['trash'] = {
  title: 'Supprimées récemment',
  empty: 'Aucune carte supprimée',
  retention: 'Une carte supprimée peut être restaurée ici pendant 30 jours.',
  editedOn: 'Modifiée le %{date}',
  remainingDays: { one: 'Encore %{count} jour', other: 'Encore %{count} jours' },
  restore: 'Restaurer',
  restoreNamed: 'Restaurer %{name}',
  restored: '« %{name} » est de retour dans vos cartes.',
  purge: 'Supprimer définitivement',
  purgeNamed: 'Supprimer définitivement %{name}',
  purgeAll: 'Tout supprimer définitivement',
  purgeTitle: {
    one: 'Supprimer définitivement « %{name} » ?',
    other: 'Supprimer définitivement %{count} cartes ?',
  },
  purgeMessage: {
    one: 'Son image, ses balises et ses parcours seront effacés. C’est irréversible.',
    other: 'Leurs images, balises et parcours seront effacés. C’est irréversible.',
  },
  help: {
    title: 'Conseils pour les cartes supprimées',
    tips: [
      {
        heading: 'Restaurer une carte',
        body: '« Restaurer » rétablit la carte avec son image, ses balises et ses parcours. Quand vous remplacez une carte ou son image, la version précédente est aussi gardée ici.',
      },
      {
        heading: 'Libérer de l’espace',
        body: 'Les cartes supprimées occupent de l’espace pendant 30 jours. Touchez la corbeille d’une carte pour l’effacer tout de suite. Elles ne font pas partie des sauvegardes.',
      },
    ],
  },
};
