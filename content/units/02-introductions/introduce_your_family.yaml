id: introduce_your_family
title: Introduce your family
goal: Introduce a partner and children.
grammar: [plural_pronouns]
words:
  - id: shami
    script: স্বামী
    romanization: shami
    english: husband
    partOfSpeech: noun
  - id: stri
    script: স্ত্রী
    romanization: stri
    english: wife
    partOfSpeech: noun
  - id: chhele
    script: ছেলে
    romanization: chhele
    english: son, boy
    partOfSpeech: noun
  - id: meye
    script: মেয়ে
    romanization: meye
    english: daughter, girl
    partOfSpeech: noun
  - id: poribar
    script: পরিবার
    romanization: poribar
    english: family
    partOfSpeech: noun
  - id: shobai
    script: সবাই
    romanization: shôbai
    english: everyone
    partOfSpeech: pronoun
    searchTerms: [everybody]
    forms:
      - { script: সবার, romanization: shôbar, english: everyone’s }
      - { script: সবাইকে, romanization: shôbaike, english: to everyone, grammar: objective }
  - id: ini
    script: ইনি
    romanization: ini
    english: this person (polite)
    partOfSpeech: pronoun
    synonyms: [uni]
    forms:
      - { script: এঁর, romanization: ẽr, english: this person’s (polite) }
      - { script: এঁরা, romanization: ẽra, english: these people (polite) }
      - { script: এঁদের, romanization: ẽder, english: these people’s (polite) }
