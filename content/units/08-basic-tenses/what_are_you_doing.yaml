id: what_are_you_doing
title: What are you doing?
goal: Say what you are doing right now.
grammar: []
words:
  - id: pora_read
    script: পড়া
    romanization: pôṛa
    english: to read, to study, to fall
    partOfSpeech: verb
    synonyms: [shekha]
  - id: lekha
    script: লেখা
    romanization: lekha
    english: to write
    partOfSpeech: verb
  - id: shona
    script: শোনা
    romanization: shona
    english: to listen, to hear
    partOfSpeech: verb
  - id: gan
    script: গান
    romanization: gan
    english: song
    partOfSpeech: noun
    searchTerms: [music]
  - id: khela
    script: খেলা
    romanization: khêla
    english: to play
    partOfSpeech: verb
    searchTerms: [game]
  - id: kotha
    script: কথা
    romanization: kôtha
    english: talk, words
    partOfSpeech: noun
