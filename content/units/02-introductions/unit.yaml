id: 2
title: Introductions and people
shortTitle: Introductions
bengaliTitle: { script: পরিচয়, romanization: porichôy }
description: Say who you are and ask about someone’s family.
icon: people
isFree: true
lessons:
  - whats_your_name
  - where_are_you_from
  - meet_the_family
  - address_your_elders
  - introduce_your_family
words:
  - id: tui
    script: তুই
    romanization: tui
    english: you (intimate)
    partOfSpeech: pronoun
    forms:
      - { script: তোর, romanization: tor, english: your (intimate) }
      - { script: তোকে, romanization: toke, english: to you (intimate) }
      - { script: তোরা, romanization: tora, english: 'you (intimate, plural)' }
      - { script: তোদের, romanization: toder, english: 'your (intimate, plural)' }
  - id: dadi
    script: দাদি
    romanization: dadi
    english: father’s mother (Muslim families)
    partOfSpeech: noun
    searchTerms: [grandmother]
  - id: thakuma
    script: ঠাকুমা
    romanization: ṭhakuma
    english: father’s mother (Hindu families)
    partOfSpeech: noun
    synonyms: [dadi]
    searchTerms: [grandmother]
  - id: nana
    script: নানা
    romanization: nana
    english: mother’s father (Muslim families)
    partOfSpeech: noun
    searchTerms: [grandfather]
  - id: didima
    script: দিদিমা
    romanization: didima
    english: mother’s mother (Hindu families)
    partOfSpeech: noun
    searchTerms: [grandmother]
  - id: porichoy
    script: পরিচয়
    romanization: porichôy
    english: introduction, identity
    partOfSpeech: noun
