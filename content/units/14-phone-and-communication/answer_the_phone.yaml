id: answer_the_phone
title: Answer the phone
goal: Take a call and ask for someone.
grammar: []
words:
  - id: helo
    script: হ্যালো
    romanization: hêlo
    english: hello (on the phone)
    partOfSpeech: interjection
    synonyms: [assalamu_alaikum, walaikum_assalam, nomoshkar]
  - id: fon
    script: ফোন
    romanization: fon
    english: phone
    partOfSpeech: noun
    searchTerms: [telephone, mobile, call]
  - id: kotha_bola
    script: কথা বলা
    romanization: kôtha bôla
    english: to talk
    partOfSpeech: verb
    synonyms: [bola]
  - id: nombor
    script: নম্বর
    romanization: nômbor
    english: number
    partOfSpeech: noun
  - id: maf_korben
    script: মাফ করবেন
    romanization: maf korben
    english: excuse me
    partOfSpeech: phrase
    synonyms: [dukkhito]
    searchTerms: [pardon, sorry]
  - id: kichhukkhon
    script: কিছুক্ষণ
    romanization: kichhukkhôn
    english: a while
    partOfSpeech: adverb
