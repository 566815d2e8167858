id: talk_about_hobbies
title: What do you love?
goal: Talk about what you enjoy doing.
grammar: []
words:
  - id: bhalobasha
    script: ভালোবাসা
    romanization: bhalobasha
    english: to love
    partOfSpeech: verb
    synonyms: [bhalo_laga, pochhondo]
  - id: shokh
    script: শখ
    romanization: shôkh
    english: hobby
    partOfSpeech: noun
  - id: gawa
    script: গাওয়া
    romanization: gawa
    english: to sing
    partOfSpeech: verb
  - id: aka
    script: আঁকা
    romanization: ãka
    english: to draw
    partOfSpeech: verb
  - id: kobita
    script: কবিতা
    romanization: kobita
    english: poem
    partOfSpeech: noun
    searchTerms: [poetry]
  - id: kriket
    script: ক্রিকেট
    romanization: krikeṭ
    english: cricket
    partOfSpeech: noun
