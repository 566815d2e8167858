id: celebrate_puja
title: Celebrate Puja
goal: Visit the pandals with friends.
grammar: []
words:
  - id: puja
    script: পূজা
    romanization: puja
    english: puja, Hindu worship
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: পুজো, romanization: pujo }
  - id: protima
    script: প্রতিমা
    romanization: protima
    english: image of a deity
    partOfSpeech: noun
    searchTerms: [idol]
  - id: mondop
    script: মণ্ডপ
    romanization: mônḍop
    english: pandal, festival pavilion
    partOfSpeech: noun
  - id: dhak
    script: ঢাক
    romanization: ḍhak
    english: large festival drum
    partOfSpeech: noun
  - id: pronam
    script: প্রণাম
    romanization: pronam
    english: respectful bow to an elder
    partOfSpeech: noun
  - id: utshob
    script: উৎসব
    romanization: utshôb
    english: festival
    partOfSpeech: noun
    synonyms: [mela]
