import type { Catalogue } from '../en';

export const check: Catalogue['check'] = {
  title: 'Vérification',
  titleWithCount: {
    one: 'Vérification, %{count} remarque',
    other: 'Vérification, %{count} remarques',
  },
  scope: 'Éléments vérifiés',
  wholeMap: 'Toute la carte (%{findingCount})',
  summary: {
    one: '%{count} remarque. Touchez-la pour voir l’endroit. L’export reste possible.',
    other: '%{count} remarques. Touchez-en une pour voir l’endroit. L’export reste possible.',
  },
  emptyTitle: 'Rien à corriger',
  emptyMessage: 'Aucun problème dans les balises, les pinces, les interpostes ni les pages.',
  chooseControl: 'Quelle balise afficher ?',
  fixed: 'Correction appliquée',
  allControlsMap: 'la carte tous postes',
  findings: {
    noStart: {
      title: 'Pas de départ',
      message: { one: '%{courses} n’a pas de départ.', other: '%{courses} n’ont pas de départ.' },
    },
    offPage: {
      title: 'Hors de la page',
      message: {
        one: '%{controls} sort de la page imprimée pour %{courses}.',
        other: '%{controls} sortent de la page imprimée pour %{courses}.',
      },
    },
    underPanel: {
      title: 'Sous les définitions',
      message: 'Le tableau des définitions cache %{controls} sur %{courses}.',
    },
    underTitle: { title: 'Sous le titre', message: 'Le titre cache %{controls} sur %{courses}.' },
    underPiece: {
      title: 'Sous une pièce de puzzle',
      message: 'Une pièce de puzzle cache %{controls} sur %{courses}.',
    },
    duplicateCode: {
      title: 'Code en double',
      message: '%{controls} portent le même code ou libellé.',
    },
    samePunch: { title: 'Même pince', message: '%{controls} ont la même pince sur %{courses}.' },
    lookAlikePunch: {
      title: 'Pinces semblables',
      message:
        'Sur %{courses}, les pinces des balises %{controls} se confondent une fois tournées, retournées ou décalées.',
    },
    outOfBounds: {
      title: 'Zone interdite traversée',
      message: 'Sur %{courses}, l’interposte entre %{controls} traverse une zone interdite.',
    },
    upsideDownCode: {
      title: 'Codes réversibles',
      message: '%{controls} se confondent à l’envers.',
    },
    tooClose: {
      title: 'Balises trop proches',
      message: '%{controls} sont à %{value} m l’une de l’autre. Il faut %{limit} m en compétition.',
    },
    tooCloseOnSameFeature: {
      title: 'Balises trop proches',
      message:
        '%{controls} sont à %{value} m l’une de l’autre sur le même type d’élément. Il faut %{limit} m en compétition.',
    },
    opposingLegs: {
      title: 'Interposte à double sens',
      message: 'L’interposte entre %{controls} se court dans les deux sens sur %{courses}.',
    },
    dogLeg: {
      title: 'Demi-tour',
      message:
        'Angle aigu à la balise %{controls} sur %{courses} : les coureurs repartent par où ils sont venus et la dévoilent.',
    },
    missingPunch: {
      title: 'Pince manquante',
      message: {
        one: '%{controls} n’a pas de pince, alors que d’autres balises en ont.',
        other: '%{controls} n’ont pas de pince, alors que d’autres balises en ont.',
      },
    },
    missingPoints: {
      title: 'Points manquants',
      message: {
        one: 'Sur %{courses}, %{controls} n’a pas de points, alors que d’autres balises en ont.',
        other:
          'Sur %{courses}, %{controls} n’ont pas de points, alors que d’autres balises en ont.',
      },
    },
    missingDescription: {
      title: 'Définition manquante',
      message: {
        one: '%{controls} n’a pas de définition, alors que d’autres balises en ont.',
        other: '%{controls} n’ont pas de définition, alors que d’autres balises en ont.',
      },
    },
    coarseImage: {
      title: 'Image peu détaillée',
      message:
        'L’image s’imprime à %{value} ppp sur %{courses} ; en dessous de %{limit}, les pixels se voient. Imprimez-la plus petite ou prenez une image plus nette.',
    },
    unusedControl: {
      title: 'Balise inutilisée',
      message: {
        one: '%{controls} ne figure dans aucun parcours.',
        other: '%{controls} ne figurent dans aucun parcours.',
      },
    },
  },
  fixes: {
    useStart: 'Utiliser le départ de la carte',
    centreFrame: 'Centrer la page sur le parcours',
    turnPaper: 'Tourner la feuille',
    largerPaper: 'Prendre une feuille plus grande',
    smallerScale: 'Imprimer au 1:%{scale}',
    movePanel: 'Déplacer le tableau',
    hidePanel: 'Masquer le tableau',
    moveTitle: 'Déplacer le titre',
    hideTitle: 'Masquer le titre',
    separatePunches: 'Différencier les pinces',
    assignPunches: { one: 'Lui donner une pince', other: 'Leur donner des pinces' },
    assignPoints: { one: 'Attribuer %{count} point', other: 'Attribuer %{count} points' },
    changeCode: 'Remplacer %{oldCode} par %{code}',
    deleteControls: {
      one: 'La supprimer de la carte',
      other: 'Supprimer les %{count} de la carte',
    },
  },
  help: {
    title: 'Conseils pour la vérification',
    tips: [
      {
        heading: 'Des conseils, jamais un blocage',
        body: 'La vérification signale ce qui peut gâcher une course. L’export reste toujours possible, et certaines remarques correspondent peut-être à votre intention.',
      },
      {
        heading: 'Voir, puis corriger',
        body: 'Touchez une remarque pour aller à l’endroit concerné. Quand un bouton est proposé, il corrige pour vous, et la correction peut être annulée.',
      },
      {
        heading: 'Le rouge d’abord',
        body: 'En rouge, le parcours est difficile ou impossible à courir. En jaune, il est inéquitable ou difficile à corriger. En bleu, il s’agit de finitions.',
      },
      {
        heading: 'Règles de compétition',
        body: 'Pour les parcours de type « Compétition », la vérification signale aussi les interpostes à double sens et les balises à moins de 30 m, ou 60 m sur le même type d’élément. Au 1:4000 et aux échelles plus grandes, ces distances sont divisées par deux.',
      },
    ],
  },
  table: {
    title: 'Balises par parcours',
    control: 'Balise',
    visits: 'Passages',
    rowLabel: { one: '%{name} : %{count} passage.', other: '%{name} : %{count} passages.' },
    sortByVisits: 'Trier par passages',
    sortByCode: 'Trier par code',
    emptyTitle: 'Rien à compter',
    emptyMessage:
      'Placez des balises et tracez un parcours pour voir quels parcours passent par chaque balise.',
    help: {
      title: 'Conseils pour le tableau',
      tips: [
        {
          heading: 'Qui passe où',
          body: 'Chaque ligne est une balise et chaque colonne un parcours. Un nombre indique combien de fois ce parcours passe à la balise ; « Passages » en donne le total.',
        },
        {
          heading: 'Répartissez les passages',
          body: 'Triez par passages pour repérer les balises où l’on fera la queue et celles qui ne valent guère la pose.',
        },
        {
          heading: 'Aller à une balise',
          body: 'Touchez une ligne pour ouvrir la balise sur la carte mère.',
        },
      ],
    },
  },
};
