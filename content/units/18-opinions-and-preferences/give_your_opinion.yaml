id: give_your_opinion
title: What do you think?
goal: Give your opinion of a movie or book.
grammar: []
words:
  - id: mot_opinion
    script: মত
    romanization: môt
    english: opinion
    partOfSpeech: noun
    forms:
      - { script: মতে, romanization: môte, english: in the opinion of }
  - id: besh
    script: বেশ
    romanization: besh
    english: quite, fairly
    partOfSpeech: adverb
    synonyms: [khub, onek, bhishon]
  - id: motamuti
    script: মোটামুটি
    romanization: moṭamuṭi
    english: so-so, roughly
    partOfSpeech: adverb
  - id: biroktikor
    script: বিরক্তিকর
    romanization: biroktikôr
    english: boring, annoying
    partOfSpeech: adjective
  - id: oshadharon
    script: অসাধারণ
    romanization: ôshadharon
    english: extraordinary
    partOfSpeech: adjective
    synonyms: [bhalo, darun, chomotkar]
    searchTerms: [amazing]
  - id: bepar
    script: ব্যাপার
    romanization: bêpar
    english: matter, affair
    partOfSpeech: noun
    synonyms: [bishoy]
    forms:
      - { script: ব্যাপারে, romanization: bêpare, english: 'about, regarding' }
