id: hopes_for_the_future
title: Hopes and dreams
goal: Say what you hope to do one day.
grammar: []
words:
  - id: icchha
    script: ইচ্ছা
    romanization: icchha
    english: wish, desire
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: ইচ্ছে, romanization: icchhe }
  - id: asha_hope
    script: আশা
    romanization: asha
    english: hope
    partOfSpeech: noun
    synonyms: [icchha]
  - id: shopno
    script: স্বপ্ন
    romanization: shôpno
    english: dream
    partOfSpeech: noun
  - id: bhaba
    script: ভাবা
    romanization: bhaba
    english: to think
    partOfSpeech: verb
    synonyms: [mone_kora, mone_howa]
  - id: bhobishshot
    script: ভবিষ্যৎ
    romanization: bhobishshôt
    english: future
    partOfSpeech: noun
    forms:
      - { script: ভবিষ্যতে, romanization: bhobishshôte, english: in the future }
      - { script: ভবিষ্যতের, romanization: bhobishshôter, english: of the future }
  - id: ekdin
    script: একদিন
    romanization: êkdin
    english: one day, someday
    partOfSpeech: adverb
  - id: porikolpona
    script: পরিকল্পনা
    romanization: porikôlpona
    english: plan
    partOfSpeech: noun
