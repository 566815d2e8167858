id: 20
title: Travel and tourism
shortTitle: Travel
bengaliTitle: { script: ভ্রমণ, romanization: bhromon }
description: Fly in, check in and see the sights.
icon: airplane
isFree: false
lessons:
  - at_the_airport
  - check_in_at_a_hotel
  - see_the_sights
  - hills_or_sea
  - travel_by_river
words:
  - id: ogrohayon
    script: অগ্রহায়ণ
    romanization: ôgrohayon
    english: Ogrohayon (eighth Bengali month)
    partOfSpeech: noun
    usageNote: It runs from mid-November to mid-December. In speech it is often shortened to *ôghran*.
    culturalNote: The main rice crop comes in now, and villages celebrate *nôbanno*, the festival of new rice.
    examples:
      - script: অগ্রহায়ণ মাসে ধান কাটা হয়।
        english: Rice is harvested in the month of Ogrohayon.
      - script: ওদের বিয়ে অগ্রহায়ণে।
        english: Their wedding is in Ogrohayon.
  - id: poush
    script: পৌষ
    romanization: poush
    english: Poush (ninth Bengali month)
    partOfSpeech: noun
    usageNote: This first month of winter runs from mid-December to mid-January. Say it as one syllable, gliding from *o* to *u*.
    culturalNote: It is the season for *piṭha*, rice cakes with date-palm sugar. Its last day brings kites to the roofs of Old Dhaka and pilgrims to Gangasagar in West Bengal.
    examples:
      - script: পৌষ মাসে মা <পিঠা|পিঠে@pitha> বানান।
        english: Mom makes rice cakes in the month of Poush.
      - script: শান্তিনিকেতনের পৌষ মেলা খুব বিখ্যাত।
        english: Santiniketan’s Poush fair is very famous.
  - id: magh
    script: মাঘ
    romanization: magh
    english: Magh (tenth Bengali month)
    partOfSpeech: noun
    usageNote: It covers mid-January to mid-February. *magher shit*, the cold of Magh, stands for the worst of winter.
    culturalNote: The proverb *êk maghe shit jay na*, “winter doesn’t end with one Magh,” warns that trouble escaped once will come around again.
    examples:
      - script: মাঘ মাসে খুব শীত পড়ে@pôṛe।
        english: It gets very cold in the month of Magh.
      - script: এক মাঘে শীত যায় না।
        english: Winter doesn’t end with one Magh.
  - id: falgun
    script: ফাল্গুন
    romanization: falgun
    english: Falgun (eleventh Bengali month)
    partOfSpeech: noun
    usageNote: Spring begins with this month, in mid-February. Songs and poems often call it *fagun*.
    culturalNote: Dhaka greets its first day in yellow and orange clothes and marigolds. In West Bengal, the high point of spring is Dol, the festival of colors.
    examples:
      - script: ফাল্গুন মাসে বসন্ত আসে।
        english: Spring comes in the month of Falgun.
      - script: ফাল্গুনে গাছে গাছে ফুল।
        english: In Falgun there are flowers on every tree.
  - id: choitro
    script: চৈত্র
    romanization: choitro
    english: Choitro (twelfth Bengali month)
    partOfSpeech: noun
    usageNote: The year’s last month runs from mid-March to mid-April. “In Choitro” is *choitre* or *choitro mashe*.
    culturalNote: Traders collect what they are owed before opening new account books in Boishakh. Kolkata’s markets clear their stock in the crowded Choitro sale.
    examples:
      - script: চৈত্র বছরের শেষ মাস।
        english: Choitro is the last month of the year.
      - script: চৈত্র মাসের রোদে হাঁটা যায় না।
        english: It’s impossible to walk in the Choitro sun.
  - id: bhromon
    script: ভ্রমণ
    romanization: bhromon
    english: travel
    partOfSpeech: noun
    usageNote: It belongs to writing and announcements. In conversation, say *beṛate jawa* or *ghurte jawa*.
    culturalNote: Travel writing is a much-loved branch of Bengali literature. Syed Mujtaba Ali’s witty account of his time in Kabul, “Deshe Bideshe,” is a classic.
    examples:
      - script: আপনার ভ্রমণ শুভ হোক।
        english: May you have a pleasant journey. (polite)
      - script: অমিত ভ্রমণের বই পড়তে ভালোবাসে।
        english: Amit loves reading travel books.
  - id: dip
    script: দ্বীপ
    romanization: dip
    english: island
    partOfSpeech: noun
    usageNote: The spelling has a letter for b that is not pronounced. A sandy island built up by a river has its own word, *chôr*.
    culturalNote: Saint Martin’s is Bangladesh’s coral island. Sagar Island, at the mouth of the Hooghly, draws huge crowds of pilgrims each January.
    examples:
      - script: ওই দ্বীপে যেতে হলে লঞ্চে উঠতে হবে।
        english: To get to that island, you’ll have to take a ferry.
      - script: সুন্দরবনে অনেক ছোট দ্বীপ আছে।
        english: There are many small islands in the Sundarbans.
  - id: horin
    script: হরিণ
    romanization: horin
    english: deer
    partOfSpeech: noun
    usageNote: The same form serves for one deer or many. A herd is *horiner pal*.
    culturalNote: Spotted deer come to the water’s edge in the Sundarbans, and you are far more likely to see one than a tiger. A *shonar horin*, golden deer, is anything longed for and out of reach.
    examples:
      - script: ওই দেখো@dêkho, একটা হরিণ!
        english: Look over there, a deer! (familiar)
      - script: হরিণ খুব জোরে <দৌড়ায়|দৌড়োয়>।
        english: Deer run very fast.
  - id: banor
    script: বানর
    romanization: banor
    english: monkey
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: বাঁদর, romanization: bãdor }
    usageNote: The form *banor* is usual in Bangladesh and *bãdor* in West Bengal. Parents in both call a mischievous child a *bãdor*.
    culturalNote: Monkeys live on the rooftops of parts of Old Dhaka and around Darjeeling’s Mahakal temple. Keep your snacks out of sight.
    examples:
      - script: গাছে একটা <বানর|বাঁদর> বসে@boshe আছে।
        english: There’s a monkey sitting in the tree.
      - script: <বানরটা|বাঁদরটা> আমার কলা নিয়ে গেল!
        english: The monkey made off with my banana!
