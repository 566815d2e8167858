id: say_what_hurts
title: Say what hurts
goal: Tell someone where it hurts.
grammar: [experiencer_possessive]
words:
  - id: betha
    script: ব্যথা
    romanization: bêtha
    english: pain
    partOfSpeech: noun
    searchTerms: [ache, hurt]
  - id: matha
    script: মাথা
    romanization: matha
    english: head
    partOfSpeech: noun
  - id: pet
    script: পেট
    romanization: peṭ
    english: stomach
    partOfSpeech: noun
    searchTerms: [belly]
  - id: hat
    script: হাত
    romanization: hat
    english: hand, arm
    partOfSpeech: noun
  - id: pa
    script: পা
    romanization: pa
    english: foot, leg
    partOfSpeech: noun
    forms:
      - { script: পায়ে, romanization: paye, english: 'in the foot, on foot' }
      - { script: পায়ের, romanization: payer, english: of the foot }
  - id: shorir
    script: শরীর
    romanization: shorir
    english: body, health
    partOfSpeech: noun
