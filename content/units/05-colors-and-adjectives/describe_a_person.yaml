id: describe_a_person
title: Describe someone
goal: Pick someone out in a photo.
grammar: []
words:
  - id: chhobi
    script: ছবি
    romanization: chhobi
    english: picture, photo
    partOfSpeech: noun
  - id: lomba
    script: লম্বা
    romanization: lômba
    english: tall, long
    partOfSpeech: adjective
  - id: chul
    script: চুল
    romanization: chul
    english: hair
    partOfSpeech: noun
  - id: choshma
    script: চশমা
    romanization: chôshma
    english: glasses
    partOfSpeech: noun
    searchTerms: [spectacles]
  - id: moto
    script: মতো
    romanization: môto
    english: like, similar to
    partOfSpeech: postposition
  - id: manush
    script: মানুষ
    romanization: manush
    english: human being, people
    partOfSpeech: noun
    synonyms: [lok]
