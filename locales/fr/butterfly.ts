import type { Catalogue } from '../en';

export const butterfly: Catalogue['butterfly'] = {
  title: 'Variantes du papillon',
  loopsAt: 'Boucles depuis %{name}',
  loop: 'Boucle %{letter}',
  orders: 'Variantes',
  sameLength: 'Toutes les variantes ont les mêmes interpostes : %{summary}.',
  create: { one: 'Créer %{count} parcours', other: 'Créer %{count} parcours' },
  created: { one: '%{count} parcours créé.', other: '%{count} parcours créés.' },
  noLoops: {
    title: 'Ce parcours n’a pas de boucles',
    message:
      'Un papillon est un parcours en ligne qui revient à la même balise après chacune de ses boucles (au moins deux), par exemple 40, 31, 32, 40, 33, 34, 40.',
    action: 'Modifier le parcours',
  },
  help: {
    title: 'Conseils pour le papillon',
    tips: [
      {
        heading: 'Pourquoi des variantes',
        body: 'Les coureurs partis ensemble font les boucles dans des ordres différents : ils ne peuvent pas se suivre et courent tous les mêmes interpostes.',
      },
      {
        heading: 'Créer des boucles',
        body: 'Ajoutez à nouveau la balise centrale après chaque boucle. Le départ peut aussi servir de centre. Pinpunch crée au plus 24 variantes.',
      },
      {
        heading: 'Modifier ensuite',
        body: 'Chaque variante est un parcours ordinaire. Une balise déplacée l’est dans toutes ; après avoir modifié une boucle, supprimez la série et recréez-la.',
      },
    ],
  },
};
