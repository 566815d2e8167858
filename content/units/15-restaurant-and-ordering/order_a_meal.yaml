id: order_a_meal
title: Order a meal
goal: Order main dishes for the table.
grammar: []
words:
  - id: mangsho
    script: মাংস
    romanization: mangsho
    english: meat
    partOfSpeech: noun
  - id: murgi
    script: মুরগি
    romanization: murgi
    english: chicken
    partOfSpeech: noun
  - id: ilish
    script: ইলিশ
    romanization: ilish
    english: hilsa
    partOfSpeech: noun
    searchTerms: [fish]
  - id: biriyani
    script: বিরিয়ানি
    romanization: biriyani
    english: biryani
    partOfSpeech: noun
  - id: ruti
    script: রুটি
    romanization: ruṭi
    english: flatbread
    partOfSpeech: noun
    searchTerms: [bread, roti]
  - id: plet
    script: প্লেট
    romanization: pleṭ
    english: plate
    partOfSpeech: noun
  - id: torkari
    script: তরকারি
    romanization: tôrkari
    english: curry
    partOfSpeech: noun
    synonyms: [shobji]
