import type { Catalogue } from '../en';

const chooseCourseFile =
  'Choisissez un fichier Purple Pen (.ppen) ou un export de parcours IOF XML.';
const exportAgain = 'Exportez-le ou copiez-le à nouveau depuis le logiciel qui l’a créé.';
const calibrationKept =
  'L’étalonnage de votre carte est conservé : les longueurs différeront de celles du fichier.';
const splitEvent = 'Scindez la course en plusieurs fichiers dans le logiciel qui l’a créée.';

export const courseFile: Catalogue['courseFile'] = {
  title: 'Importer des parcours',
  reading: 'Lecture du fichier…',
  cannotImport: 'Import impossible',
  otherFile: 'Choisir un autre fichier',
  imported: '%{fileName} importé',
  steps: {
    summary: 'Contenu du fichier',
    image: 'Image de la carte',
    match: 'Caler deux balises',
    clashes: 'Codes déjà utilisés',
    review: 'Vérifier le résultat',
  },
  included: 'Importé',
  omitted: 'Non importé',
  nothingOmitted: 'Rien n’est laissé de côté.',
  details: 'Détails',
  formats: {
    iof2: 'IOF XML 2.0.3, qui ne contient ni définitions ni pinces.',
    iof3: 'IOF XML 3.0, qui ne contient ni définitions ni pinces.',
    purplePen: 'Fichier Purple Pen.',
  },
  contents: {
    starts: { one: '%{count} départ', other: '%{count} départs' },
    finishes: { one: '%{count} arrivée', other: '%{count} arrivées' },
    crossings: { one: '%{count} point de passage', other: '%{count} points de passage' },
    descriptions: { one: '%{count} définition', other: '%{count} définitions' },
    punches: { one: '%{count} pince', other: '%{count} pinces' },
    scores: { one: 'points de %{count} balise', other: 'points de %{count} balises' },
    shapedLegs: {
      one: '%{count} interposte coudé ou jalonné',
      other: '%{count} interpostes coudés ou jalonnés',
    },
    placedNumbers: { one: '%{count} numéro déplacé', other: '%{count} numéros déplacés' },
    overlays: {
      one: '%{count} texte, symbole ou zone',
      other: '%{count} textes, symboles ou zones',
    },
  },
  image: {
    title: 'Choisissez l’image de la carte',
    unnamedMap:
      'Un fichier de parcours ne contient pas la carte. Choisissez une image de celle qui a servi au traçage.',
    namedMap: 'Les parcours ont été tracés sur « %{name} ». Choisissez une image de cette carte.',
  },
  missingImage: {
    title: 'L’image de la carte est introuvable',
    message: 'Les balises doivent être calées sur l’image. Remplacez-la, puis reprenez ici.',
    action: 'Remplacer l’image',
  },
  clashes: {
    intro: {
      one: 'Un code du fichier existe déjà sur votre carte. Choisissez la balise qu’il désigne.',
      other:
        '%{count} codes du fichier existent déjà sur votre carte. Choisissez la balise que chacun désigne.',
    },
    chooseForAll: 'Choisir pour tous',
    sameSite: 'Même endroit',
    otherSite: 'Autre endroit',
    distance: 'À %{distance}',
    newCode: 'devient %{code}',
    keepExisting: {
      label: 'La mienne',
      description: 'Les parcours du fichier utilisent votre balise telle quelle.',
    },
    replace: {
      label: 'Celle du fichier',
      description:
        'Votre balise prend la position et les détails du fichier, dans vos parcours aussi.',
    },
    keepBoth: {
      label: 'Les deux',
      description: 'La balise du fichier est ajoutée avec un code libre.',
    },
  },
  review: {
    preview: 'Les balises sur l’image de la carte',
    misplaced: 'Cercles mal placés ?',
    placements: {
      sharedControls: 'Placés d’après les codes communs. Calez plutôt deux balises.',
      extent: 'Placés d’après la taille de la carte. Calez plutôt deux balises.',
      resolution: 'Placés d’après la résolution. Calez plutôt deux balises.',
      matchedControls: 'Ajustez les deux balises que vous avez calées.',
    },
    outside: {
      one: '%{count} balise est hors de l’image. Vérifiez le calage ou prenez une image de toute la carte.',
      other:
        '%{count} balises sont hors de l’image. Vérifiez le calage ou prenez une image de toute la carte.',
    },
    mapScale: 'Échelle de la carte',
    groundWidth: 'Largeur de l’image sur le terrain',
    scaleHint: 'Un fichier peut se tromper : comparez l’échelle graphique à la carte.',
    recalibrates: 'Cela change aussi la longueur des parcours déjà sur la carte.',
    reshapesLegs:
      'Le fichier coude ou jalonne des interpostes que vos parcours empruntent aussi. Cela modifie %{courses}.',
    addsOverlays: {
      one: '%{count} texte, symbole ou zone du fichier s’imprimera aussi sur vos parcours.',
      other: '%{count} textes, symboles ou zones du fichier s’imprimeront aussi sur vos parcours.',
    },
    fileDiffers: {
      mapScale: `Le fichier indique 1:%{value}. ${calibrationKept}`,
      groundWidth: `Le fichier indique %{value} m. ${calibrationKept}`,
    },
    useFileScale: 'Prendre la valeur du fichier',
    mapName: 'Nom de la carte',
    createMap: 'Créer la carte',
    addToMap: 'Ajouter à la carte',
  },
  help: {
    title: 'Conseils pour l’import',
    tips: [
      {
        heading: 'Quel fichier',
        body: 'Un fichier Purple Pen (.ppen) apporte le plus : définitions, pinces et coudes compris. Depuis OCAD, Condes ou Mapper, exportez les parcours en IOF XML.',
      },
      {
        heading: 'L’image de la carte',
        body: 'Un fichier de parcours ne contient pas la carte. Un export non recadré de toute la carte est en général placé pour vous.',
      },
      {
        heading: 'Calage',
        body: 'Sinon, touchez l’emplacement de deux balises sur l’image. Zoomez d’abord, et choisissez-les éloignées.',
      },
      {
        heading: 'Vérifiez l’échelle',
        body: 'Comparez l’échelle graphique à celle de la carte ou à une distance connue. Toutes les longueurs en dépendent.',
      },
      {
        heading: 'Rien ne change avant la fin',
        body: 'Sur une carte existante, une seule annulation retire tout l’import.',
      },
    ],
  },
  punchName: 'Pince %{code}',
  unnamedCourse: 'Parcours',
  foreign: {
    empty: `Ce fichier est vide. ${exportAgain}`,
    pdf: 'C’est un PDF, pas un fichier de parcours. Exportez les parcours en IOF XML et enregistrez la carte en image JPEG ou PNG.',
    ocadMap:
      'C’est un fichier OCAD, que Pinpunch ne lit pas. Dans OCAD, exportez les parcours en IOF XML et la carte en image JPEG ou PNG.',
    mapperMap:
      'C’est une carte OpenOrienteering Mapper. Dans Mapper, exportez le parcours en IOF XML et la carte en image.',
    image: `C’est une image, pas un fichier de parcours. ${chooseCourseFile} L’image de la carte vient ensuite.`,
    archive:
      'C’est une archive, pas un fichier de parcours. Ouvrez un fichier Pinpunch depuis l’accueil, ou décompressez l’archive et choisissez son fichier .ppen ou .xml.',
    json: `C’est un fichier JSON, pas un fichier de parcours. Une carte Pinpunch s’ouvre depuis l’accueil. ${chooseCourseFile}`,
    resultList:
      'C’est une liste de résultats IOF, sans la position des balises. Exportez plutôt les parcours depuis le logiciel de traçage.',
    startList:
      'C’est une liste de départ IOF, sans la position des balises. Exportez plutôt les parcours depuis le logiciel de traçage.',
    entryList:
      'C’est une liste de concurrents IOF, sans parcours. Exportez plutôt les parcours depuis le logiciel de traçage.',
    track: `C’est un fichier GPS (GPX ou KML), pas un fichier de parcours. ${chooseCourseFile}`,
    otherXml: `Ce fichier XML contient « %{name} », pas des parcours. ${chooseCourseFile}`,
    unknown: `Pinpunch ne reconnaît pas ce fichier de parcours. ${chooseCourseFile}`,
  },
  errors: {
    cutOff: `Ce fichier est tronqué. ${exportAgain}`,
    damaged: `Ce fichier est endommagé. ${exportAgain}`,
    damagedAtLine: `Ce fichier est endommagé à la ligne %{line}. ${exportAgain}`,
    invalidNumber: `Ce fichier contient « %{value} » là où « %{field} » devrait être un nombre. ${exportAgain}`,
    encoding:
      'Ce fichier utilise un encodage inconnu, « %{encoding} ». Exportez-le à nouveau en UTF-8.',
    entities: `Ce fichier définit des entités XML, inutiles pour des parcours, que Pinpunch ne développe pas. ${exportAgain}`,
    linkCycle:
      'Les balises du parcours « %{course} » s’enchaînent sans fin. Refaites ce parcours dans Purple Pen et enregistrez à nouveau.',
    brokenLink:
      'Une partie du parcours « %{course} » manque dans ce fichier. Refaites ce parcours dans Purple Pen et enregistrez à nouveau.',
    noControls:
      'Ce fichier ne contient aucune balise. Ajoutez-en dans le logiciel qui l’a créé, puis exportez à nouveau.',
    noPositions:
      'Ce fichier donne les codes des balises sans leur position, comme le font les logiciels de chronométrage. Exportez plutôt les parcours depuis le logiciel de traçage.',
    unreadable: 'Impossible de lire ce fichier. Choisissez-le à nouveau.',
  },
  limits: {
    megabytes:
      'Ce fichier dépasse %{limit} Mo, la limite pour un fichier de parcours. Exportez les parcours seuls, sans image ni concurrents.',
    controls: `Ce fichier contient plus de %{limit} balises. ${splitEvent}`,
    courses: `Ce fichier contient plus de %{limit} parcours, en comptant chaque variante de ses fourches et boucles. ${splitEvent}`,
    visits: `Les parcours de ce fichier passent plus de %{limit} fois par des balises, variantes comprises. ${splitEvent}`,
    overlays: `Ce fichier contient plus de %{limit} textes, symboles et zones. ${splitEvent}`,
    forkDepth:
      'Ce fichier imbrique des fourches sur plus de %{limit} niveaux. Simplifiez-les dans Purple Pen.',
  },
  omissions: {
    controlWithoutPosition: 'Balises sans position',
    unknownVisit: 'Passages à des balises que le fichier ne situe pas',
    secondPosition: 'Seconde position des balises citées deux fois',
    duplicateCode: 'Codes en double (la seconde balise reçoit un nouveau code)',
    otherRace: 'Parcours des étapes tracées sur une autre carte',
    scale: 'Échelle de carte invraisemblable',
    alternativeControls: 'Balises au choix (la première est gardée)',
    freeOrder: 'Sections en ordre libre (numérotées dans l’ordre du fichier)',
    differingPoints: 'Points différents selon le parcours (la première valeur est gardée)',
    oneWayLeg: 'Interpostes tracés différemment selon le sens (un seul tracé sert aux deux)',
    mapExchange: 'Découpage aux changements de carte (chaque parcours arrive entier)',
    mapIssue: 'Points de remise des cartes',
    punch: 'Motifs de pince hors d’une grille de 7 × 7',
    unknownSymbol: 'Symboles de définition hors norme IOF',
    descriptionRows: 'Lignes de définition supplémentaires et consignes d’arrivée',
    symbolWording: 'Vos propres libellés de symboles',
    secondaryTitle: 'Listes de catégories et sous-titres',
    assignments: 'Affectations des catégories, coureurs et équipes de relais',
    statedLength: 'Longueurs saisies (elles sont mesurées sur la carte)',
    numberStyle: 'Numérotation particulière',
    partlyMarkedLegs: 'Jalonnement d’une partie d’interposte',
    barriers: 'Limites infranchissables et croix d’itinéraire interdit',
    text: 'Textes remplis automatiquement',
    pictures: 'Images et logos',
    drawings: 'Lignes, cadres et repères de calage',
    allControlsItems: 'Éléments visibles seulement sur la carte tous postes',
    circleGaps: 'Découpes manuelles des cercles',
    legGaps: 'Découpes manuelles des traits',
    descriptionPosition: 'Position des définitions sur la page',
    printArea: 'Zones d’impression',
    appearance: 'Tailles et couleurs des symboles',
    mapImage: 'Image incluse dans le fichier',
    notes: 'Notes sur la course',
  },
  export: {
    highCodes:
      'Les boîtiers SPORTident acceptent les codes jusqu’à %{limit}. Changez ceux-ci pour un chronométrage électronique : %{codes}.',
    emptyCourses: 'Ces parcours ont trop peu de balises pour figurer dans le fichier : %{names}.',
    uncalibrated: 'La carte n’est pas étalonnée : le fichier ne contiendra aucune longueur.',
  },
};
