id: agree_and_disagree
title: Agree and disagree
goal: Disagree without falling out.
grammar: [concession]
words:
  - id: ekmot
    script: একমত
    romanization: êkmôt
    english: in agreement
    partOfSpeech: adjective
    synonyms: [raji]
    searchTerms: [agree]
  - id: tobe
    script: তবে
    romanization: tôbe
    english: however
    partOfSpeech: conjunction
    synonyms: [kintu]
  - id: jodio
    script: যদিও
    romanization: jodio
    english: although
    partOfSpeech: conjunction
    synonyms: [kintu, tobe]
  - id: tobu
    script: তবু
    romanization: tobu
    english: even so
    partOfSpeech: conjunction
    synonyms: [kintu, tobe, jodio]
    forms:
      - { script: তবুও, romanization: tobuo, english: even so }
  - id: alada
    script: আলাদা
    romanization: alada
    english: separate, distinct
    partOfSpeech: adjective
    synonyms: [onno, arek]
    searchTerms: [different]
  - id: eki
    script: একই
    romanization: eki
    english: the same
    partOfSpeech: adjective
  - id: torko
    script: তর্ক
    romanization: tôrko
    english: argument, debate
    partOfSpeech: noun
