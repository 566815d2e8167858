id: 9
title: Shopping and money
shortTitle: Shopping
bengaliTitle: { script: কেনাকাটা, romanization: kenakaṭa }
description: Ask the price, bargain and pay.
icon: bag-handle
isFree: false
lessons:
  - ask_the_price
  - at_the_market
  - bargain
  - try_it_on
  - pay_and_get_change
words:
  - id: pochish
    script: পঁচিশ
    romanization: põchish
    english: twenty-five
    partOfSpeech: number
    searchTerms: ['25', ২৫]
  - id: shat_sixty
    script: ষাট
    romanization: shaṭ
    english: sixty
    partOfSpeech: number
    searchTerms: ['60', ৬০]
  - id: shottor
    script: সত্তর
    romanization: shottor
    english: seventy
    partOfSpeech: number
    searchTerms: ['70', ৭০]
  - id: ashi_eighty
    script: আশি
    romanization: ashi
    english: eighty
    partOfSpeech: number
    searchTerms: ['80', ৮০]
  - id: nobboi
    script: নব্বই
    romanization: nobboi
    english: ninety
    partOfSpeech: number
    searchTerms: ['90', ৯০]
  - id: lakh
    script: লাখ
    romanization: lakh
    english: lakh, hundred thousand
    partOfSpeech: number
    searchTerms: ['100000', ১০০০০০]
  - id: koti
    script: কোটি
    romanization: koṭi
    english: crore, ten million
    partOfSpeech: number
    searchTerms: ['10000000', ১০০০০০০০]
  - id: bengk
    script: ব্যাংক
    romanization: bêngk
    english: bank
    partOfSpeech: noun
