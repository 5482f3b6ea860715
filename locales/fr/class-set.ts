import type { Catalogue } from '../en';

export const classSet: Catalogue['classSet'] = {
  title: 'Série pour la classe',
  kind: 'Type de série',
  kinds: { class: 'Parcours', starRotation: 'Étoile', loops: 'Boucles' },
  courseCounts: { class: 'Parcours', starRotation: 'Équipes', loops: 'Boucles' },
  controlsPerCourse: 'Balises par parcours',
  options: 'Plus d’options',
  optionsHint: 'Longueur, niveaux, balises à écarter',
  shuffle: 'Relancer',
  accept: { one: 'Ajouter le parcours', other: 'Ajouter les %{count}' },
  added: { one: '%{count} parcours ajouté', other: '%{count} parcours ajoutés' },
  offerPack: 'Dossier de séance',
  working: 'Traçage des parcours…',
  setNames: {
    class: 'Série %{letter}',
    starRotation: 'Étoile %{letter}',
    loops: 'Boucles %{letter}',
  },
  courseNames: { easier: '%{name} facile', standard: '%{name}', harder: '%{name} difficile' },
  summary: {
    oneTier: 'Environ %{length} et %{time} chacun',
    severalTiers: '%{length} · %{time}',
    easier: { one: '%{count} plus facile', other: '%{count} plus faciles' },
    harder: { one: '%{count} plus difficile', other: '%{count} plus difficiles' },
    excluded: { one: '%{count} balise écartée', other: '%{count} balises écartées' },
  },
  qualities: {
    class: 'Égaux à 1 % près, chacun sa première balise',
    starRotation: 'Égaux à 1 % près, jamais deux équipes à la même balise',
    loops: 'Égales à 5 % près, chacune sa première balise',
  },
  target: {
    label: 'Objectif',
    automatic: 'Au mieux',
    metres: 'Longueur',
    minutes: 'Durée',
    level: 'Niveau',
    levelHint: 'Fixe l’allure',
    calibrate: 'Étalonner la carte',
    uncalibrated:
      'Les parcours sont égaux de toute façon. Étalonnez pour viser une longueur ou une durée.',
  },
  tiers: {
    title: 'Différenciation',
    note: 'Les parcours faciles sont plus courts d’un quart, avec moins de balises. Les difficiles sont plus longs d’un quart, avec plus de balises.',
    easier: 'Plus faciles',
    harder: 'Plus difficiles',
  },
  controls: { title: 'Balises à utiliser', note: 'Touchez une balise pour l’écarter de la série.' },
  nearestResult: 'Le mieux possible avec ces balises',
  violationAdvice: 'Relancez, changez les réglages ou ajoutez des balises à la carte.',
  violations: {
    fewerControls: 'Seules %{count} balises sont utilisables.',
    longerThanTarget: 'Les parcours sont %{count} % plus longs que demandé.',
    shorterThanTarget: 'Les parcours sont %{count} % plus courts que demandé.',
    unequalLengths: 'Les longueurs s’écartent de la moyenne jusqu’à %{count} %.',
    unevenLoad: 'La balise la plus fréquentée a %{count} passages de plus que la moins fréquentée.',
    sharedLegs: 'Jusqu’à %{count} parcours partagent un interposte.',
    sharedRounds: 'Jusqu’à %{count} équipes vont à la même balise au même tour.',
    sharedFirstControls: {
      one: '%{count} parcours commence par la même balise qu’un autre.',
      other: '%{count} parcours commencent par la même balise qu’un autre.',
    },
    outOfBounds: {
      one: '%{count} parcours traverse une zone interdite.',
      other: '%{count} parcours traversent une zone interdite.',
    },
    dogLegs: {
      one: '%{count} parcours fait demi-tour à une balise.',
      other: '%{count} parcours font demi-tour à une balise.',
    },
    crossings: { one: '%{count} parcours se recoupe.', other: '%{count} parcours se recoupent.' },
    duplicates: {
      one: '%{count} parcours est identique à un autre.',
      other: '%{count} parcours sont identiques à un autre.',
    },
  },
  noStart: 'La carte n’a pas de départ : certaines équipes auraient plus de chemin à faire.',
  placeStart: 'Placer un départ',
  cancelled: {
    title: 'Traçage interrompu',
    message: 'Changez un réglage ou touchez « Relancer ».',
  },
  empty: {
    title: 'Placez d’abord des balises',
    message: 'Une série utilise les balises de la carte mère. Une vingtaine convient à une classe.',
    action: 'Placer des balises',
  },
  errors: {
    title: 'Aucun parcours',
    noStart: 'Les étoiles et les boucles reviennent au départ. Placez-en d’abord un sur la carte.',
    tooFewControls: 'Une série demande au moins %{count} balises utilisables. Écartez-en moins.',
  },
  help: {
    title: 'Conseils pour les séries',
    tips: [
      {
        heading: 'Un parcours par équipe',
        body: 'Les parcours ont la même longueur et commencent par des balises différentes : tout le monde part ensemble et personne ne peut suivre. Le cercle plein est la première balise.',
      },
      {
        heading: 'Étoile',
        body: 'Les équipes reviennent vers vous après chaque balise. À chaque tour, elles vont toutes à des balises différentes.',
      },
      {
        heading: 'Boucles',
        body: 'Quelques balises proches du départ, puis retour. Les équipes échangent leurs cartes après chaque boucle.',
      },
      {
        heading: 'Regardez avant de valider',
        body: 'Touchez un parcours pour voir sa page. « Relancer » donne une autre série. « Plus d’options » règle la longueur ou la durée, les parcours faciles et difficiles et les balises à écarter.',
      },
      {
        heading: 'Des interpostes sûrs',
        body: 'Dessinez d’abord les zones interdites sur la carte mère : les interpostes les éviteront. Les balises hors service sont ignorées.',
      },
      {
        heading: 'Ensuite',
        body: 'Ce sont des parcours ordinaires, modifiables. Une seule annulation retire toute la série, et le dossier de séance l’imprime en un PDF.',
      },
    ],
  },
};
