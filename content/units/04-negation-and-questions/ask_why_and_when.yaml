id: ask_why_and_when
title: Why and when?
goal: Ask for a reason or a time.
grammar: [question_words]
words:
  - id: keno
    script: কেন
    romanization: kêno
    english: why
    partOfSpeech: adverb
  - id: karon
    script: কারণ
    romanization: karon
    english: because, reason
    partOfSpeech: conjunction
  - id: kokhon
    script: কখন
    romanization: kôkhon
    english: when (what time)
    partOfSpeech: adverb
  - id: kobe
    script: কবে
    romanization: kôbe
    english: when (what day)
    partOfSpeech: adverb
    synonyms: [kokhon]
  - id: pore
    script: পরে
    romanization: pôre
    english: later, after
    partOfSpeech: adverb
    forms:
      - { script: পর, romanization: pôr, english: after }
  - id: besto
    script: ব্যস্ত
    romanization: bêsto
    english: busy
    partOfSpeech: adjective
  - id: tai
    script: তাই
    romanization: tai
    english: so, that’s why
    partOfSpeech: conjunction
    synonyms: [tahole]
