import type { Catalogue } from '../en';

export const overlay: Catalogue['overlay'] = {
  defaultText: 'Texte',
  names: {
    text: 'Zone de texte',
    mask: 'Masque',
    window: 'Fenêtre',
    puzzle: 'Pièce de puzzle',
    title: 'Titre',
    descriptionPanel: 'Tableau des définitions',
  },
  deleted: 'Élément supprimé : %{name}',
  owner: 'Visible sur',
  ownerMap: 'Tous les parcours',
  ownerCourse: '%{name} seulement',
  shape: 'Forme',
  shapes: { rectangle: 'Rectangle', ellipse: 'Ellipse', polygon: 'Polygone' },
  hides: 'Partie masquée',
  hideInside: 'Masquer dedans',
  hideOutside: 'Masquer autour',
  maskNote: 'Les masques sont translucides ici et blancs sur la carte imprimée.',
  undoCorner: 'Annuler le sommet',
  closeShape: 'Fermer la forme',
  text: 'Texte',
  emptyText: 'Saisissez un texte ou supprimez cette zone.',
  textSize: 'Taille du texte',
  rotation: 'Rotation',
  quarterTurn: 'Quart de tour',
  zoom: 'Zoom',
  mirrorH: 'Miroir gauche-droite',
  mirrorV: 'Miroir haut-bas',
  hideSource: 'Masquer la zone d’origine',
  puzzleNote:
    'Faites glisser la pièce pour la placer. Le cadre en pointillés et ses poignées règlent la zone d’origine.',
  north: {
    style: 'Indiquer le nord par',
    styles: { none: 'Rien', arrow: 'Flèche', lines: 'Lignes' },
    angle: 'Angle',
    note: 'L’angle se mesure dans le sens horaire depuis le haut de l’image. Il vaut pour tous les parcours.',
  },
  help: {
    title: 'Conseils pour le masquage',
    tips: [
      {
        heading: 'Tracer un masque',
        body: 'Faites glisser le doigt sur la carte ou touchez deux coins. Pour un polygone, touchez chaque sommet, puis à nouveau le premier. Deux doigts permettent toujours de se déplacer et de zoomer.',
      },
      {
        heading: 'Fenêtres et couloirs',
        body: '« Masquer dedans » efface la forme. « Masquer autour » ne laisse qu’elle, en fenêtre ou en couloir. Plusieurs fenêtres s’additionnent.',
      },
      {
        heading: 'Ajuster et déplacer',
        body: 'Touchez un masque ou une pièce pour le sélectionner. Faites-le glisser, tirez ses poignées, ou touchez une poignée et utilisez les flèches.',
      },
      {
        heading: 'Pièces de puzzle',
        body: 'Tracez la zone à copier et faites glisser la pièce à sa place. « Modifier » permet de la tourner, de la retourner, de l’agrandir et de masquer son origine.',
      },
      {
        heading: 'Un parcours ou tous',
        body: 'Ce que vous tracez sur la carte mère apparaît sur tous les parcours. Ce que vous tracez dans un parcours y reste. Les balises s’impriment toujours par-dessus les masques.',
      },
    ],
  },
};
