id: call_the_relatives
title: Call the relatives
goal: Catch up with an aunt or uncle.
grammar: []
words:
  - id: khala
    script: খালা
    romanization: khala
    english: mother’s sister (Muslim families)
    partOfSpeech: noun
    searchTerms: [aunt]
  - id: mashi
    script: মাসি
    romanization: mashi
    english: mother’s sister (Hindu families)
    partOfSpeech: noun
    synonyms: [khala]
    searchTerms: [aunt]
  - id: chacha
    script: চাচা
    romanization: chacha
    english: father’s brother (Muslim families)
    partOfSpeech: noun
    searchTerms: [uncle]
  - id: kaka
    script: কাকা
    romanization: kaka
    english: father’s younger brother (Hindu families)
    partOfSpeech: noun
    synonyms: [chacha]
    searchTerms: [uncle]
  - id: mama
    script: মামা
    romanization: mama
    english: mother’s brother
    partOfSpeech: noun
    searchTerms: [uncle]
  - id: mone_pora
    script: মনে পড়া
    romanization: mone pôṛa
    english: to come to mind, to miss
    partOfSpeech: verb
    searchTerms: [remember]
  - id: jogajog
    script: যোগাযোগ
    romanization: jogajog
    english: contact, communication
    partOfSpeech: noun
