import type { Catalogue } from '../en';

export const exercise: Catalogue['exercise'] = {
  title: 'Exercice',
  chooseHint: 'Choisissez un exercice. Il suit le parcours dès qu’une balise est déplacée.',
  kinds: {
    corridor: {
      name: 'Couloir',
      description:
        'Seule une bande de carte est visible le long des interpostes. Pour la boussole et la lecture fine.',
      size: 'Largeur du couloir',
    },
    windows: {
      name: 'Fenêtres',
      description:
        'La carte n’est visible qu’autour des balises. Pour l’azimut et l’estimation des distances.',
      size: 'Taille des fenêtres',
    },
    blindCircles: {
      name: 'Cercles aveugles',
      description:
        'La carte est effacée dans chaque cercle. Pour apprendre à choisir un point d’attaque.',
      size: 'Diamètre effacé',
    },
    memory: {
      name: 'Cartes mémo',
      description:
        'Une carte par interposte, à découper et à accrocher à son début. On court sans carte.',
      size: 'Marge de carte',
    },
    line: {
      name: 'Suivi d’itinéraire',
      description:
        'On suit le tracé et on reporte les balises rencontrées. Les cercles sont masqués.',
    },
    puzzle: {
      name: 'Puzzle',
      description:
        'La carte est découpée autour de chaque balise. Il faut associer chaque pièce à son emplacement.',
      size: 'Taille des pièces',
    },
  },
  view: { label: 'Page affichée', participant: 'Participant', solution: 'Corrigé' },
  northLines: 'Ajouter les lignes du nord',
  shape: { label: 'Forme des fenêtres', circle: 'Rondes', square: 'Carrées' },
  puzzle: { rotate: 'Rotation', mirror: 'Miroir', zoom: 'Zoom', shuffle: 'Mélanger' },
  route: {
    draw: 'Tracer l’itinéraire',
    hint: 'Tracez d’un doigt d’une balise à la suivante, ou par plusieurs dans l’ordre. Déplacez et zoomez à deux doigts.',
    length: 'Longueur : %{length}',
    notRecognised:
      'Commencez et terminez le tracé sur une balise, en passant dans l’ordre par les balises intermédiaires.',
    clear: 'Effacer',
    cleared: 'Itinéraire effacé',
    modeChanged: 'Le parcours est maintenant en mode Ligne.',
    needsLineMode:
      'Le suivi d’itinéraire demande le mode Ligne. En attendant, le parcours s’imprime normalement.',
    useLineMode: 'Passer en mode Ligne',
  },
  remove: 'Retirer',
  removeLabel: 'Retirer l’exercice',
  removed: 'Exercice retiré',
  export: 'Exporter',
  empty: {
    title: 'Aucune balise',
    message: 'Un exercice se construit à partir du parcours : ajoutez d’abord ses balises.',
    action: 'Ajouter des balises',
  },
  help: {
    title: 'Conseils pour les exercices',
    tips: [
      {
        heading: 'Il suit le parcours',
        body: 'Déplacez, ajoutez ou retirez une balise : l’exercice est redessiné. Pour garder aussi le parcours simple, dupliquez-le d’abord.',
      },
      {
        heading: 'Le corrigé est pour vous',
        body: 'Il montre toute la carte avec tous les cercles et, pour un puzzle, la lettre de la pièce de chaque balise.',
      },
      {
        heading: 'Indiquez le nord',
        body: 'Couloirs et fenêtres masquent presque toutes les lignes du nord de la carte. Pour le travail à la boussole, activez « Ajouter les lignes du nord ». Si le nord n’est pas en haut, réglez son angle sous « Outils », « Plus », « Flèche ou lignes du nord ».',
      },
      {
        heading: 'Suivi d’itinéraire',
        body: 'Des interpostes droits trahissent les balises par leurs angles. Tracez un itinéraire sinueux le long des chemins et des lisières, et retracez un interposte pour le remplacer. Les coudes ajoutés dans l’éditeur comptent aussi.',
      },
      {
        heading: 'Tailles',
        body: 'Les tailles sont en mètres sur le terrain. Sur une carte non étalonnée, elles sont en millimètres sur le papier.',
      },
    ],
  },
};
