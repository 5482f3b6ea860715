import type { Catalogue } from '../en';

const chooseCourseFile =
  'Choisissez un fichier Purple Pen (.ppen) ou un export de parcours IOF XML.';
const exportAgain = 'Exportez-le ou copiez-le à nouveau depuis le logiciel qui l’a créé.';
const splitEvent = 'Scindez la course en plusieurs fichiers dans le logiciel qui l’a créée.';

export const courseFile: Catalogue['courseFile'] = {
  punchName: 'Pince %{code}',
  unnamedCourse: 'Parcours',
  foreign: {
    empty: `Ce fichier est vide. ${exportAgain}`,
    pdf: 'Ceci est un PDF, pas un fichier de parcours. Exportez les parcours en IOF XML et enregistrez la carte en image JPEG ou PNG.',
    ocadMap:
      'Ceci est un fichier OCAD, que Pinpunch ne lit pas. Dans OCAD, exportez les parcours en IOF XML et la carte en image JPEG ou PNG.',
    mapperMap:
      'Ceci est une carte OpenOrienteering Mapper. Dans Mapper, exportez le parcours en IOF XML et la carte en image.',
    image: `Ceci est une image, pas un fichier de parcours. ${chooseCourseFile} L’image de la carte vient ensuite.`,
    archive:
      'Ceci est une archive, pas un fichier de parcours. Ouvrez un fichier Pinpunch depuis l’accueil, ou décompressez l’archive et choisissez son fichier .ppen ou .xml.',
    resultList:
      'Ceci est une liste de résultats IOF, sans la position des balises. Exportez plutôt les parcours depuis le logiciel de traçage.',
    startList:
      'Ceci est une liste de départ IOF, sans la position des balises. Exportez plutôt les parcours depuis le logiciel de traçage.',
    entryList:
      'Ceci est une liste de concurrents IOF, sans parcours. Exportez plutôt les parcours depuis le logiciel de traçage.',
    track: `Ceci est un fichier GPS (GPX ou KML), pas un fichier de parcours. ${chooseCourseFile}`,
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
    courses: `Ce fichier contient plus de %{limit} parcours, en comptant chaque variation de ses fourches et boucles. ${splitEvent}`,
    visits: `Les parcours de ce fichier passent plus de %{limit} fois par des balises, variations comprises. ${splitEvent}`,
    overlays: `Ce fichier contient plus de %{limit} textes, symboles et zones. ${splitEvent}`,
    forkDepth:
      'Ce fichier imbrique des fourches sur plus de %{limit} niveaux. Simplifiez-les dans Purple Pen.',
  },
  omissionWithSubjects: '%{omission} : %{subjects}',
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
    partlyMarkedLegs: 'Jalonnage d’une partie d’interposte',
    barriers: 'Limites infranchissables et croix d’itinéraire interdit',
    text: 'Textes remplis automatiquement',
    pictures: 'Images et logos',
    drawings: 'Lignes, cadres et repères de calage',
    allControlsItems: 'Éléments visibles seulement sur la carte de toutes les balises',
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
