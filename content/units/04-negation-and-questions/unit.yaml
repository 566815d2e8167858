id: 4
title: Negation and questions
shortTitle: Questions
bengaliTitle: { script: প্রশ্ন, romanization: proshno }
description: Say no, say what is missing and ask why, when and which.
icon: help-circle
isFree: false
lessons:
  - say_what_is_missing
  - correct_a_mix_up
  - ask_why_and_when
  - ask_who_is_there
  - decline_politely
words:
  - id: proshno
    script: প্রশ্ন
    romanization: proshno
    english: question
    partOfSpeech: noun
  - id: uttor
    script: উত্তর
    romanization: uttor
    english: answer, north
    partOfSpeech: noun
  - id: e
    script: এ
    romanization: e
    english: this person (familiar)
    partOfSpeech: pronoun
    synonyms: [ini, eta, ei]
    forms:
      - { script: এর, romanization: er, english: 'this person’s, of this' }
      - { script: একে, romanization: eke, english: to this person }
      - { script: এরা, romanization: era, english: these people }
      - { script: এদের, romanization: eder, english: these people’s }
  - id: ba
    script: বা
    romanization: ba
    english: or (in statements)
    partOfSpeech: conjunction
    synonyms: [naki]
  - id: ebong
    script: এবং
    romanization: ebong
    english: and (formal)
    partOfSpeech: conjunction
    synonyms: [ar]
