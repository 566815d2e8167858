id: meet_the_family
title: Meet the family
goal: Ask a friend about brothers and sisters.
grammar: [tumi, third_person]
words:
  - id: tumi
    script: তুমি
    romanization: tumi
    english: you (familiar)
    partOfSpeech: pronoun
    forms:
      - { script: তুমিও, romanization: tumio, english: you too (familiar) }
      - { script: তোমার, romanization: tomar, english: your (familiar) }
      - { script: তোমারও, romanization: tomaro, english: yours too (familiar) }
      - { script: তোমাকে, romanization: tomake, english: to you (familiar), grammar: objective }
      - { script: তোমাকেও, romanization: tomakeo, english: to you too (familiar), grammar: objective }
      - { script: তোমরা, romanization: tomra, english: 'you (familiar, plural)', grammar: plural_pronouns }
      - { script: তোমাদের, romanization: tomader, english: 'your, to you (familiar, plural)', grammar: plural_pronouns }
  - id: o
    script: ও
    romanization: o
    english: he, she (familiar)
    partOfSpeech: pronoun
    synonyms: [uni]
    forms:
      - { script: ওর, romanization: or, english: 'his, her (familiar)' }
      - { script: ওকে, romanization: oke, english: 'him, her (familiar)', grammar: objective }
      - { script: ওরা, romanization: ora, english: they (familiar), grammar: plural_pronouns }
      - { script: ওদের, romanization: oder, english: 'their, them (familiar)', grammar: plural_pronouns }
  - id: bhai
    script: ভাই
    romanization: bhai
    english: brother
    partOfSpeech: noun
    forms:
      - { script: ভাইয়ের, romanization: bhaiyer, english: brother’s }
  - id: bon_sister
    script: বোন
    romanization: bon
    english: sister
    partOfSpeech: noun
  - id: boro
    script: বড়
    romanization: bôṛo
    english: big, elder
    partOfSpeech: adjective
    searchTerms: [large]
  - id: chhoto
    script: ছোট
    romanization: chhoṭo
    english: small, younger
    partOfSpeech: adjective
    searchTerms: [little]
  - id: kora
    script: করা
    romanization: kôra
    english: to do
    partOfSpeech: verb
    searchTerms: [make]
