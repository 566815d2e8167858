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
    usageNote: The first vowel is nasal. It is not built from “twenty” and “five” as in English; every number below a hundred has a name of its own.
    culturalNote: Tagore’s birthday is known simply by its date in the Bengali calendar, *põchishe boishakh*, and is marked with songs and recitations.
    examples:
      - script: আলু পঁচিশ টাকা কেজি।
        english: Potatoes are twenty-five <taka|rupees> a kilo.
      - script: পঁচিশ মিনিট ধরে@dhore হাঁটছি।
        english: I’ve been walking for twenty-five minutes.
  - id: shat_sixty
    script: ষাট
    romanization: shaṭ
    english: sixty
    partOfSpeech: number
    searchTerms: ['60', ৬০]
    usageNote: Curl your tongue back for the final *ṭ*. With the tongue on the teeth it becomes *shat*, “seven.”
    culturalNote: The Sixty Dome Mosque at Bagerhat is one of Bangladesh’s best-known monuments, though it has more domes than its name claims.
    examples:
      - script: ষাট টাকায় দেবেন?
        english: Will you let me have it for sixty <taka|rupees>? (polite)
      - script: ষাট মিনিটে এক ঘণ্টা।
        english: Sixty minutes make an hour.
  - id: shottor
    script: সত্তর
    romanization: shottor
    english: seventy
    partOfSpeech: number
    searchTerms: ['70', ৭০]
    usageNote: Hold the double *t*, with your tongue on your teeth. Seventeen, *shôtero*, has a single *t* and one more syllable.
    culturalNote: Seventy-one has its own name, *êkattor*, and in Bangladesh that word alone stands for the Liberation War of 1971.
    examples:
      - script: মোট সত্তর টাকা হয়েছে।
        english: It comes to seventy <taka|rupees> in all.
      - script: বাড়িটা সত্তর বছরের পুরোনো।
        english: The house is seventy years old.
  - id: ashi_eighty
    script: আশি
    romanization: ashi
    english: eighty
    partOfSpeech: number
    searchTerms: ['80', ৮০]
    usageNote: It sounds just like *ashi*, “I come,” but is spelled differently. A following *ṭaka* or *bôchhor* makes the meaning plain.
    culturalNote: Old films and songs are placed by decade, and *ashir dôshok*, “the eighties,” comes up whenever people get nostalgic.
    examples:
      - script: পেঁয়াজ আজ আশি টাকা কেজি।
        english: Onions are eighty <taka|rupees> a kilo today.
      - script: একশো না, আশি দেব।
        english: Not a hundred. I’ll pay eighty.
  - id: nobboi
    script: নব্বই
    romanization: nobboi
    english: ninety
    partOfSpeech: number
    searchTerms: ['90', ৯০]
    usageNote: 'Hold the double *b* and say the ending like “oy.” The nineties all end in it: ninety-one is *êkanobboi*.'
    culturalNote: Percentages are often given as “parts,” so *nobboi bhag* is ninety percent, a handy way to say that a job is nearly done.
    examples:
      - script: নব্বই টাকা ফেরত পেয়েছি।
        english: I got ninety <taka|rupees> back.
      - script: খেলা নব্বই মিনিট চলবে।
        english: The game will last ninety minutes.
  - id: lakh
    script: লাখ
    romanization: lakh
    english: lakh, hundred thousand
    partOfSpeech: number
    searchTerms: ['100000', ১০০০০০]
    usageNote: After the thousands, counting switches to this unit, so a million is *dôsh lakh*. The formal version is *lokkho*.
    culturalNote: 'Newspapers use it even in English, and the commas follow suit: one lakh is written 1,00,000.'
    examples:
      - script: এটার দাম এক লাখ টাকা!
        english: This costs a hundred thousand <taka|rupees>!
      - script: এখানে দশ লাখ লোক থাকে।
        english: A million people live here.
  - id: koti
    script: কোটি
    romanization: koṭi
    english: crore, ten million
    partOfSpeech: number
    searchTerms: ['10000000', ১০০০০০০০]
    usageNote: It equals a hundred *lakh*. Doubled, *koṭi koṭi* means “millions and millions.”
    culturalNote: It turns up in talk of budgets, populations and apartment prices. Where English says “millionaire,” Bengali says *koṭipoti*.
    examples:
      - script: বাড়িটার দাম <দুই|দু> কোটি টাকা।
        english: The house costs twenty million <taka|rupees>.
      - script: কোটি কোটি মানুষ বাংলা বলে@bôle।
        english: Millions and millions of people speak Bengali.
  - id: bengk
    script: ব্যাংক
    romanization: bêngk
    english: bank
    partOfSpeech: noun
    usageNote: 'To withdraw money you “lift” it: *bêngk theke ṭaka tola*. The word is only for the institution, never a riverbank.'
    culturalNote: Banks in Bangladesh close on Friday and Saturday. In India they close on Sunday and on the second and fourth Saturdays of the month.
    examples:
      - script: ব্যাংক কখন খুলবে?
        english: When will the bank open?
      - script: আমাকে একবার ব্যাংকে যেতে হবে।
        english: I have to stop by the bank.
