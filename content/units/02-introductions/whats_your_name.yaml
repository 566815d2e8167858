id: whats_your_name
title: What’s your name?
goal: Give your name and ask who someone is.
grammar: [possessive]
words:
  - id: nam
    script: নাম
    romanization: nam
    english: name
    partOfSpeech: noun
  - id: ke
    script: কে
    romanization: ke
    english: who
    partOfSpeech: pronoun
    forms:
      - { script: কার, romanization: kar, english: whose }
      - { script: কাকে, romanization: kake, english: whom, grammar: objective }
      - { script: কারা, romanization: kara, english: who (plural), grammar: plural_pronouns }
      - { script: কাদের, romanization: kader, english: 'whose, whom (plural)', grammar: plural_pronouns }
  - id: uni
    script: উনি
    romanization: uni
    english: he, she (polite)
    partOfSpeech: pronoun
    forms:
      - { script: উনিও, romanization: unio, english: he or she too (polite) }
      - { script: ওঁর, romanization: õr, english: 'his, her (polite)' }
      - { script: ওনার, romanization: onar, english: 'his, her (polite, spoken)' }
      - { script: ওঁকে, romanization: õke, english: 'him, her (polite)', grammar: objective }
      - { script: ওনাকে, romanization: onake, english: 'him, her (polite, spoken)', grammar: objective }
      - { script: ওঁরা, romanization: õra, english: they (polite), grammar: plural_pronouns }
      - { script: ওনারা, romanization: onara, english: 'they (polite, spoken)', grammar: plural_pronouns }
      - { script: ওঁদের, romanization: õder, english: 'their, them (polite)', grammar: plural_pronouns }
      - { script: ওনাদের, romanization: onader, english: 'their, them (polite, spoken)', grammar: plural_pronouns }
  - id: bondhu
    script: বন্ধু
    romanization: bondhu
    english: friend
    partOfSpeech: noun
  - id: ma
    script: মা
    romanization: ma
    english: mother
    partOfSpeech: noun
    searchTerms: [mom, mum]
    forms:
      - { script: মায়ের, romanization: mayer, english: mother’s }
  - id: baba
    script: বাবা
    romanization: baba
    english: father
    partOfSpeech: noun
    searchTerms: [dad]
  - id: ei
    script: এই
    romanization: ei
    english: this (before a noun)
    partOfSpeech: adjective
    synonyms: [eta]
