id: how_was_your_day
title: How was your day?
goal: Say where you were and what you did.
grammar: [simple_past]
words:
  - id: goto
    script: গত
    romanization: gôto
    english: last, past
    partOfSpeech: adjective
    forms:
      - { script: গতকাল, romanization: gôtokal, english: yesterday }
  - id: sharadin
    script: সারাদিন
    romanization: sharadin
    english: all day
    partOfSpeech: adverb
  - id: klanto
    script: ক্লান্ত
    romanization: klanto
    english: tired
    partOfSpeech: adjective
  - id: moja
    script: মজা
    romanization: môja
    english: fun
    partOfSpeech: noun
  - id: hata
    script: হাঁটা
    romanization: hãṭa
    english: to walk
    partOfSpeech: verb
  - id: tokhon
    script: তখন
    romanization: tôkhon
    english: at that time
    partOfSpeech: adverb
    synonyms: [tahole, tarpor, tai]
    searchTerms: [then]
  - id: shekhane
    script: সেখানে
    romanization: shekhane
    english: there (place mentioned)
    partOfSpeech: adverb
    synonyms: [okhane]
    forms:
      - { script: সেখান, romanization: shekhan, english: there (before থেকে) }
      - { script: সেখানকার, romanization: shekhankar, english: of that place }
      - { script: সেখানেই, romanization: shekhanei, english: in that very place }
