id: ask_the_price
title: Ask the price
goal: Ask what something costs.
grammar: []
words:
  - id: dam
    script: দাম
    romanization: dam
    english: price
    partOfSpeech: noun
    searchTerms: [cost]
  - id: dokan
    script: দোকান
    romanization: dokan
    english: shop
    partOfSpeech: noun
    searchTerms: [store]
  - id: kena
    script: কেনা
    romanization: kena
    english: to buy
    partOfSpeech: verb
  - id: bish
    script: বিশ
    romanization: bish
    english: twenty
    partOfSpeech: number
    regionalVariant: { region: westBengal, script: কুড়ি, romanization: kuṛi }
    searchTerms: ['20', ২০]
  - id: trish
    script: ত্রিশ
    romanization: trish
    english: thirty
    partOfSpeech: number
    regionalVariant: { region: westBengal, script: তিরিশ, romanization: tirish }
    searchTerms: ['30', ৩০]
  - id: ponchash
    script: পঞ্চাশ
    romanization: pônchash
    english: fifty
    partOfSpeech: number
    searchTerms: ['50', ৫০]
  - id: eksho
    script: একশো
    romanization: êksho
    english: one hundred
    partOfSpeech: number
    searchTerms: ['100', ১০০]
    forms:
      - { script: দুশো, romanization: dusho, english: two hundred }
      - { script: তিনশো, romanization: tinsho, english: three hundred }
      - { script: চারশো, romanization: charsho, english: four hundred }
      - { script: পাঁচশো, romanization: pãchsho, english: five hundred }
      - { script: আটশো, romanization: aṭsho, english: eight hundred }
      - { script: দেড়শো, romanization: deṛsho, english: one hundred fifty }
