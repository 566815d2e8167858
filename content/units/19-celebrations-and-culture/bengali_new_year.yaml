id: bengali_new_year
title: Bengali New Year
goal: Wish someone a happy new year.
grammar: []
words:
  - id: shubho
    script: শুভ
    romanization: shubho
    english: auspicious, happy (in wishes)
    partOfSpeech: adjective
    synonyms: [khushi]
  - id: noboborsho
    script: নববর্ষ
    romanization: nôbobôrsho
    english: New Year
    partOfSpeech: noun
  - id: boishakh
    script: বৈশাখ
    romanization: boishakh
    english: Boishakh (first Bengali month)
    partOfSpeech: noun
  - id: shubhecchha
    script: শুভেচ্ছা
    romanization: shubhecchha
    english: good wishes
    partOfSpeech: noun
  - id: oitijjho
    script: ঐতিহ্য
    romanization: oitijjho
    english: tradition, heritage
    partOfSpeech: noun
  - id: onushthan
    script: অনুষ্ঠান
    romanization: onushṭhan
    english: ceremony, program
    partOfSpeech: noun
    synonyms: [utshob, mela]
