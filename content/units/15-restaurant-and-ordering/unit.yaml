id: 15
title: Restaurant and ordering
shortTitle: Restaurant
bengaliTitle: { script: খাওয়াদাওয়া, romanization: khawadawa }
description: Order a meal, explain your diet and pay the bill.
icon: restaurant
isFree: false
lessons:
  - get_a_table
  - order_a_meal
  - explain_your_diet
  - try_street_food
  - dessert_and_the_bill
words:
  - id: begun
    script: বেগুন
    romanization: begun
    english: eggplant
    partOfSpeech: noun
    searchTerms: [aubergine, brinjal]
    usageNote: Say it *be-gun*, with the u of “put.” Thick fried slices are *begun bhaja*, and the smoky mash is *begun bhôrta* or *begun poṛa*.
    culturalNote: Someone who flares up in anger is said to blaze *tele-begune*, like eggplant dropped into hot oil.
    examples:
      - script: ডাল আর বেগুন ভাজা দিন@dewa।
        english: Dal and fried eggplant, please.
      - script: বেগুন কত করে@kore কেজি?
        english: How much is a kilo of eggplant?
  - id: chingri
    script: চিংড়ি
    romanization: chingṛi
    english: shrimp
    partOfSpeech: noun
    searchTerms: [prawn]
    usageNote: It is often called *chingṛi machh*, since it counts as a fish in the kitchen. Small ones go into vegetable dishes, so ask if you avoid shellfish.
    culturalNote: In Kolkata’s soccer rivalry, Mohun Bagan fans celebrate a win with prawns and East Bengal fans with hilsa.
    examples:
      - script: আমার চিংড়িতে অ্যালার্জি আছে।
        english: I’m allergic to shrimp.
      - script: চিংড়িগুলো কত বড়!
        english: How big the prawns are!
  - id: fol
    script: ফল
    romanization: fôl
    english: fruit
    partOfSpeech: noun
    usageNote: It also means a result, as in *porikkhar fôl*. Keep the vowel open, or it drifts toward *ful*, flower.
    culturalNote: Fruit is the usual thing to bring when you visit someone who is ill.
    examples:
      - script: এই ফলটার নাম কী?
        english: What is this fruit called?
      - script: বাজার থেকে@theke কিছু ফল এনো।
        english: Bring some fruit from the market. (familiar)
  - id: kola
    script: কলা
    romanization: kôla
    english: banana
    partOfSpeech: noun
    usageNote: A ripe one is *paka kôla*; the green *kãchkôla* is cooked as a vegetable. In Bangladesh they are priced by the *hali*, a set of four.
    culturalNote: 'Little of the plant is wasted: the flower and the stem are cooked, and the leaves serve as plates and as wrappers for steaming fish.'
    examples:
      - script: <চারটা|চারটে> কলা দিন@dewa।
        english: Four bananas, please.
      - script: সকালে রুটি আর কলা খেয়েছি।
        english: I had flatbread and a banana this morning.
  - id: kathal
    script: কাঁঠাল
    romanization: kãṭhal
    english: jackfruit
    partOfSpeech: noun
    usageNote: The first vowel is nasal. Unripe jackfruit is cooked as a curry, which West Bengal calls *ẽchoṛ*.
    culturalNote: It is the national fruit of Bangladesh, and so sticky that people oil their hands first. “Jackfruit on the tree, oil on the mustache” is counting your chickens early.
    examples:
      - script: কাঁঠালটা খুব মিষ্টি।
        english: The jackfruit is very sweet.
      - script: আমাদের গ্রামে অনেক কাঁঠাল গাছ আছে।
        english: There are many jackfruit trees in our village.
  - id: lebu
    script: লেবু
    romanization: lebu
    english: lime, lemon
    partOfSpeech: noun
    usageNote: Alone it usually means a small green lime. Tea with a squeeze of it is *lebu cha*, and an orange is a *kômlalebu*.
    culturalNote: A wedge comes with most rice meals, to be squeezed over the dal. Fragrant kinds, such as Kolkata’s beloved *gôndhoraj*, are prized for scent more than juice.
    examples:
      - script: একটু লেবু দেবেন?
        english: Could I have some lime? (polite)
      - script: আমি লেবু চা খাব।
        english: I’ll have lemon tea.
  - id: roshun
    script: রসুন
    romanization: roshun
    english: garlic
    partOfSpeech: noun
    usageNote: 'Recipes name it in pairs: *pẽyaj-roshun* with onion, and *ada-roshun* with ginger.'
    culturalNote: It is basic to meat cooking, but food offered at a Hindu puja is normally made without it.
    examples:
      - script: মাসি পেঁয়াজ আর রসুন খান না।
        english: Auntie doesn’t eat onion or garlic.
      - script: ডালে একটু রসুন দাও।
        english: Put a little garlic in the dal. (familiar)
  - id: khichuri
    script: খিচুড়ি
    romanization: khichuṛi
    english: rice cooked with lentils
    partOfSpeech: noun
    searchTerms: [khichdi]
    usageNote: It may be soft and runny or, as *bhuna khichuṛi*, dry and rich. The word also describes a jumble, such as a mix of languages.
    culturalNote: A rainy day calls for it all over Bengal, ideally with fried hilsa or an omelet. It is also the meal served to the crowds at Durga Puja.
    examples:
      - script: বৃষ্টি হচ্ছে, আজ খিচুড়ি খাব।
        english: It’s raining, so I’m having khichuri today.
      - script: খিচুড়ির <সাথে|সঙ্গে> ডিম ভাজা দিন@dewa।
        english: An omelet with the khichuri, please.
