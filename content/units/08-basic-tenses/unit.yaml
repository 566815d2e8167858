id: 8
title: Basic tenses
shortTitle: Tenses
bengaliTitle: { script: আজ কাল পরশু, romanization: aj kal porshu }
description: Say what you are doing, have done, did and will do.
icon: hourglass
isFree: false
lessons:
  - what_are_you_doing
  - have_you_eaten
  - not_yet
  - how_was_your_day
  - how_long_have_you_been_here
words:
  - id: tero
    script: তেরো
    romanization: têro
    english: thirteen
    partOfSpeech: number
    searchTerms: ['13', ১৩]
  - id: chouddo
    script: চৌদ্দ
    romanization: chouddo
    english: fourteen
    partOfSpeech: number
    regionalVariant: { region: westBengal, script: চোদ্দ, romanization: choddo }
    searchTerms: ['14', ১৪]
  - id: ponero
    script: পনেরো
    romanization: ponero
    english: fifteen
    partOfSpeech: number
    searchTerms: ['15', ১৫]
  - id: sholo
    script: ষোলো
    romanization: sholo
    english: sixteen
    partOfSpeech: number
    searchTerms: ['16', ১৬]
  - id: shotero
    script: সতেরো
    romanization: shôtero
    english: seventeen
    partOfSpeech: number
    searchTerms: ['17', ১৭]
  - id: atharo
    script: আঠারো
    romanization: aṭharo
    english: eighteen
    partOfSpeech: number
    searchTerms: ['18', ১৮]
  - id: unish
    script: উনিশ
    romanization: unish
    english: nineteen
    partOfSpeech: number
    searchTerms: ['19', ১৯]
