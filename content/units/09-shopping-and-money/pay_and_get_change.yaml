id: pay_and_get_change
title: Pay and get change
goal: Pay for your shopping and check the change.
grammar: []
words:
  - id: mot_total
    script: মোট
    romanization: moṭ
    english: total
    partOfSpeech: noun
    synonyms: [shob]
  - id: bhangti
    script: ভাংতি
    romanization: bhangti
    english: small change
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: খুচরো, romanization: khuchro }
  - id: kard
    script: কার্ড
    romanization: karḍ
    english: card
    partOfSpeech: noun
  - id: ferot
    script: ফেরত
    romanization: ferot
    english: back (returned)
    partOfSpeech: adverb
    searchTerms: [refund]
  - id: baki
    script: বাকি
    romanization: baki
    english: remaining, the rest
    partOfSpeech: adjective
  - id: diye
    script: দিয়ে
    romanization: diye
    english: by means of, using
    partOfSpeech: postposition
    synonyms: [shathe, kachhe]
