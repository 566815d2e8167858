id: 11
title: Directions and transport
shortTitle: Directions
bengaliTitle: { script: যাতায়াত, romanization: jatayat }
description: Ask the way and get around by rickshaw, bus and train.
icon: bus
isFree: false
lessons:
  - ask_the_way
  - find_a_landmark
  - take_a_rickshaw
  - catch_a_bus_or_train
  - stuck_in_traffic
words:
  - id: dokkhin
    script: দক্ষিণ
    romanization: dokkhin
    english: south
    partOfSpeech: noun
    usageNote: It goes before place names and before *dike*. Its opposite, *uttor*, also means “answer.”
    culturalNote: A south-facing room is prized because the cooling breeze of the hot months blows in from the Bay of Bengal.
    examples:
      - script: মিতা দক্ষিণ কলকাতায় থাকে।
        english: Mita lives in south Kolkata.
      - script: বারান্দাটা দক্ষিণ দিকে।
        english: The balcony is on the south side.
  - id: purbo
    script: পূর্ব
    romanization: purbo
    english: east
    partOfSpeech: noun
    usageNote: In speech it often shortens to *pub*, as in *pub dike*. In formal writing, *purbe* also means “before.”
    culturalNote: Many Kolkata families trace their roots to East Bengal, now Bangladesh, and one of the city’s great soccer clubs bears that name.
    examples:
      - script: সূর্য পূর্ব দিকে ওঠে।
        english: The sun rises in the east.
      - script: পূর্ব দিকের <জানালাটা|জানলাটা> খুলে দাও।
        english: Open the window on the east side.
  - id: poshchim
    script: পশ্চিম
    romanization: poshchim
    english: west
    partOfSpeech: noun
    usageNote: Say *poshchim dike* for “westward.” It is also the first half of *poshchimbônggo*, West Bengal.
    culturalNote: Mecca lies to the west of Bengal, so Muslims face that way to pray, and many avoid sleeping with their feet toward it.
    examples:
      - script: পশ্চিম কোন দিকে?
        english: Which way is west?
      - script: স্টেশনটা বাজারের পশ্চিমে।
        english: The station is west of the market.
  - id: goli
    script: গলি
    romanization: goli
    english: lane, alley
    partOfSpeech: noun
    usageNote: Use it for any narrow side street off the *bôṛo rasta*, the main road. “In the lane” is *golite*.
    culturalNote: Old Dhaka and north Kolkata are mazes of lanes, which double as cricket pitches in the afternoon.
    examples:
      - script: এই গলিতে গাড়ি যাবে না।
        english: A car won’t go down this lane.
      - script: গলির মোড়ে দাঁড়াও।
        english: Wait at the corner of the lane.
  - id: shetu
    script: সেতু
    romanization: shetu
    english: bridge
    partOfSpeech: noun
    usageNote: This is the word in names and in the news. Giving directions, most people say *brij*.
    culturalNote: The Padma Bridge, opened in 2022, replaced a long ferry crossing to Bangladesh’s southwest. Kolkata’s Howrah Bridge is officially Rabindra Setu.
    examples:
      - script: বাস পদ্মা সেতু দিয়ে@diye যাবে।
        english: The bus will go by the Padma Bridge.
      - script: সেতুটা খুব লম্বা।
        english: The bridge is very long.
  - id: teksi
    script: ট্যাক্সি
    romanization: ṭêksi
    english: taxi
    partOfSpeech: noun
    searchTerms: [cab]
    usageNote: You can take one, *ṭêksi newa*, or catch one, *ṭêksi dhôra*. “By taxi” is *ṭêksite*.
    culturalNote: The yellow taxi is an emblem of Kolkata. In Dhaka you are more likely to book a car by app or hail a green three-wheeler called a CNG.
    examples:
      - script: এত রাতে ট্যাক্সি পাব?
        english: Will I get a taxi this late at night?
      - script: আমরা ট্যাক্সিতে এসেছি।
        english: We came by taxi.
  - id: saikel
    script: সাইকেল
    romanization: saikel
    english: bicycle
    partOfSpeech: noun
    searchTerms: [bike]
    usageNote: 'You “drive” a bicycle: *saikel chalano*. If you say *baik*, people will picture a motorcycle.'
    culturalNote: In villages and small towns a bicycle carries everything from milk cans to a second passenger, and many students ride one to school.
    examples:
      - script: তুলি@name সাইকেল চালাতে শিখছে।
        english: Tuli is learning to ride a bicycle.
      - script: সাইকেলটা কোথায় রাখব?
        english: Where should I put the bicycle?
  - id: metro
    script: মেট্রো
    romanization: meṭro
    english: metro
    partOfSpeech: noun
    searchTerms: [subway]
    usageNote: “By metro” is *meṭroy* or *meṭrote*. In Dhaka it is often called *meṭrorel*.
    culturalNote: Kolkata’s metro, India’s first, opened in 1984. Dhaka’s first line began running in December 2022.
    examples:
      - script: মেট্রো স্টেশন কোন দিকে?
        english: Which way is the metro station?
      - script: শেষ মেট্রো কখন ছাড়ে?
        english: When does the last metro leave?
