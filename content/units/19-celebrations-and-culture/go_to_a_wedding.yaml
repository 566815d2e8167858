id: go_to_a_wedding
title: Go to a wedding
goal: Congratulate a couple and their family.
grammar: []
words:
  - id: bor
    script: বর
    romanization: bôr
    english: groom
    partOfSpeech: noun
    synonyms: [shami]
  - id: bou
    script: বউ
    romanization: bou
    english: bride, wife (informal)
    partOfSpeech: noun
    synonyms: [stri]
    forms:
      - { script: বউয়ের, romanization: bouyer, english: the bride’s }
  - id: obhinondon
    script: অভিনন্দন
    romanization: obhinôndôn
    english: congratulations
    partOfSpeech: interjection
    synonyms: [shubhecchha]
  - id: shaja
    script: সাজা
    romanization: shaja
    english: to dress up
    partOfSpeech: verb
  - id: nacha
    script: নাচা
    romanization: nacha
    english: to dance
    partOfSpeech: verb
  - id: otithi
    script: অতিথি
    romanization: otithi
    english: guest
    partOfSpeech: noun
