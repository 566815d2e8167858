id: clear_up_a_misunderstanding
title: Clear things up
goal: Apologize and explain what you would have done.
grammar: [counterfactual]
words:
  - id: dosh_fault
    script: দোষ
    romanization: dosh
    english: fault
    partOfSpeech: noun
    synonyms: [bhul]
    searchTerms: [blame]
  - id: khoma
    script: ক্ষমা
    romanization: khôma
    english: forgiveness
    partOfSpeech: noun
  - id: kheyal
    script: খেয়াল
    romanization: kheyal
    english: attention, notice
    partOfSpeech: noun
  - id: bishshash
    script: বিশ্বাস
    romanization: bishshash
    english: belief, trust
    partOfSpeech: noun
  - id: oboshsho
    script: অবশ্য
    romanization: ôboshsho
    english: admittedly
    partOfSpeech: adverb
    synonyms: [kintu, tobe, tobu, jodio]
  - id: emni
    script: এমনি
    romanization: emni
    english: for no reason, just because
    partOfSpeech: adverb
