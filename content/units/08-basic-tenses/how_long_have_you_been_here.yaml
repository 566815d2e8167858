id: how_long_have_you_been_here
title: How long has it been?
goal: Say when you came and how long you will stay.
grammar: [duration]
words:
  - id: mash
    script: মাস
    romanization: mash
    english: month
    partOfSpeech: noun
  - id: bochhor
    script: বছর
    romanization: bôchhor
    english: year
    partOfSpeech: noun
  - id: porshu
    script: পরশু
    romanization: porshu
    english: day after tomorrow, day before yesterday
    partOfSpeech: adverb
  - id: dhore
    script: ধরে
    romanization: dhore
    english: for (a length of time)
    partOfSpeech: postposition
    synonyms: [jonno]
  - id: porjonto
    script: পর্যন্ত
    romanization: porjonto
    english: until, as far as
    partOfSpeech: postposition
  - id: kotodin
    script: কতদিন
    romanization: kôtodin
    english: how long (in days)
    partOfSpeech: adverb
