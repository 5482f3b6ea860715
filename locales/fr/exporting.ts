import type { Catalogue } from '../en';

export const exporting: Catalogue['exporting'] = {
  title: 'Exporter',
  content: 'Contenu à exporter',
  contents: { map: 'Carte', card: 'Carton', both: 'Les deux' },
  mapAndCard: 'Carte et carton',
  format: 'Format',
  formats: { pdf: 'PDF', png: 'PNG' },
  share: 'Partager le %{format}',
  destinations: { print: 'Imprimer', mail: 'E-mail', photos: 'Photos' },
  saveToPhotos: 'Enregistrer dans Photos',
  backToMap: 'Retour à la carte',
  pageCount: { one: '%{count} page', other: '%{count} pages' },
  noControls: 'Il n’y a pas encore de balise à imprimer. Revenez en arrière pour en ajouter.',
  trueScale: 'Imprimez à 100 %, sans « ajuster à la page », pour garder l’échelle.',
  options: 'Options',
  answerKeyHint: 'Avec les poinçons et les réponses',
  copierMode: 'Mode photocopie',
  copierModeHint: 'Un tracé noir sur une carte éclaircie',
  solution: 'Corrigé de l’exercice',
  solutionHint: 'La carte entière, pour l’entraîneur',
  descriptionSheets: 'Définitions séparées',
  descriptionSheetsHint: 'Une page de fiches à découper',
  more: 'Plusieurs parcours',
  lessonPackHint: 'Cartes, cartons et corrigés en un PDF',
  lessonPackOfSet: 'Toute la série « %{name} » en un PDF',
  iofXml: 'IOF XML',
  iofXmlHint: 'Pour le chronométrage et les autres logiciels de traçage',
  iofWarningsTitle: 'Avant de partager',
  shareAnyway: 'Partager quand même',
  progress: {
    title: 'Création du %{format}',
    layout: 'Mise en page…',
    image: 'Préparation de l’image de la carte…',
    render: 'Dessin des pages…',
  },
  savedToPhotos: 'Enregistré dans vos photos.',
  cancelled: 'Annulé. Rien n’a été envoyé.',
  mailFallback: 'Aucun compte e-mail n’est configuré : choisissez une application de partage.',
  photosRefused: 'Pinpunch n’est pas autorisé à enregistrer dans vos photos.',
  errors: {
    failed: 'L’export a échoué. Votre carte est intacte, vous pouvez réessayer.',
    deviceFull: 'Il n’y a pas assez de place sur cet appareil. Libérez de l’espace et réessayez.',
    imageMissing: 'L’image de la carte est introuvable. Remplacez-la pour exporter une carte.',
    tooManyPngPages:
      'Une image contient %{max} pages au plus, et il y en a %{total}. Utilisez le format PDF.',
    tooManyPdfPages:
      'Un PDF contient %{max} pages au plus, et il y en a %{total}. Réduisez le nombre de parcours ou d’exemplaires.',
    tooLarge: 'C’est trop pour un seul PDF. Réduisez le nombre de parcours ou d’exemplaires.',
  },
  replaceImage: 'Remplacer l’image',
  fit: {
    title: 'La carte ne tient pas sur la feuille',
    cutOffTitle: 'Une partie du parcours ne tient pas sur la feuille',
    cropped: 'En %{paper} au 1:%{scale}, la carte est rognée. Aucune balise n’est coupée.',
    cutOff: 'Hors de la page en %{paper} : %{names}.',
    centreFrame: 'Centrer sur le parcours',
    turnPaper: 'Tourner la feuille',
    largerPaper: 'Passer en %{paper}',
    smallerScale: 'Passer au 1:%{scale}',
  },
  help: {
    title: 'Conseils pour l’export',
    tips: [
      {
        heading: 'Le PDF pour le papier',
        body: 'Un PDF respecte l’échelle. À l’impression, choisissez 100 % ou « taille réelle », puis vérifiez l’échelle graphique avec une règle.',
      },
      {
        heading: 'Le PNG pour les écrans',
        body: 'Un PNG est une image des mêmes pages, pour un message ou un diaporama. « Photos » crée toujours un PNG, et « Imprimer » toujours un PDF.',
      },
      {
        heading: 'Appareils à proximité',
        body: 'Le partage ouvre le menu du téléphone, avec AirDrop ou Quick Share, Fichiers et vos autres applications.',
      },
      {
        heading: 'Si la carte ne tient pas',
        body: 'Une page n’est jamais réduite à votre insu. Tournez la feuille, prenez un format plus grand ou une échelle plus petite, ou déplacez le cadre d’impression dans l’éditeur.',
      },
      {
        heading: 'Photocopies',
        body: '« Mode photocopie » trace le parcours en noir sur une carte éclaircie : il reste lisible en noir et blanc.',
      },
    ],
  },
  reprint: {
    title: 'À réimprimer',
    hint: 'Seulement les parcours modifiés',
    changedCount: { one: '%{count} modifié', other: '%{count} modifiés' },
    checking: 'Comparaison avec vos derniers exports…',
    changedCourses: 'Modifiés depuis leur dernier export',
    cutOff: 'Hors de la page',
    exported: 'Exporté',
    fileTitle: 'Réimpression',
    upToDate: {
      title: 'Tout est à jour',
      body: 'Aucun parcours n’a changé depuis son dernier export.',
    },
    neverExported: {
      title: 'Aucun export pour l’instant',
      body: 'Une fois exporté, un parcours apparaît ici dès que ses pages changent.',
    },
    help: {
      title: 'Conseils pour la réimpression',
      tips: [
        {
          heading: 'Ce qui compte comme un changement',
          body: 'Tout ce qui modifie la carte ou le corrigé d’un parcours : une balise déplacée, une nouvelle pince, un nouveau titre ou une nouvelle édition de la carte. La date et la langue ne comptent pas.',
        },
        {
          heading: 'En une seule fois',
          body: 'Partagez ou imprimez pour obtenir les parcours cochés en un seul PDF. Ils quittent alors cette liste jusqu’à leur prochain changement.',
        },
      ],
    },
  },
};
