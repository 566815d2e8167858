id: 5
title: Colors and adjectives
shortTitle: Colors
bengaliTitle: { script: রং, romanization: rông }
description: Describe things and people, and say what you like.
icon: color-palette
isFree: false
lessons:
  - name_the_colors
  - compliment_an_outfit
  - describe_a_person
  - compare_two_things
  - say_how_it_tastes
words:
  - id: golapi
    script: গোলাপি
    romanization: golapi
    english: pink
    partOfSpeech: adjective
    usageNote: It is built on *golap*, “rose.” Several colors are made this way, by adding *-i* to a thing.
    culturalNote: Dhaka’s best-known pink building is Ahsan Manzil, the nawabs’ palace beside the Buriganga River.
    examples:
      - script: তুলির@name গোলাপি জামাটা কোথায়?
        english: Where is Tuli’s pink dress?
      - script: আমার হালকা গোলাপি ভালো লাগে।
        english: I like light pink.
  - id: beguni
    script: বেগুনি
    romanization: beguni
    english: purple
    partOfSpeech: adjective
    usageNote: The name comes from *begun*, “eggplant,” and covers both purple and violet.
    culturalNote: At a snack stall, a *beguni* is a slice of eggplant fried in batter, a favorite on rainy days and at iftar.
    examples:
      - script: বেগুনি শাড়িটা খুব সুন্দর।
        english: The purple sari is very beautiful.
      - script: এটা নীল, নাকি বেগুনি?
        english: Is this blue or purple?
  - id: badami
    script: বাদামি
    romanization: badami
    english: brown
    partOfSpeech: adjective
    usageNote: From *badam*, “nut,” it suits light and middle browns. A dark reddish brown is *khôyeri*.
    culturalNote: Recipes tell you to fry onions until they are *badami*, the first step of many meat dishes.
    examples:
      - script: ওর চুল বাদামি।
        english: Her hair is brown.
      - script: বাদামি ব্যাগটা আমার।
        english: The brown bag is mine.
  - id: komla
    script: কমলা
    romanization: kômla
    english: orange
    partOfSpeech: adjective
    usageNote: It names the fruit too, so say *kômla rông* when you need to be clear that you mean the color.
    culturalNote: Oranges, also called *kômlalebu*, are a winter treat and a usual gift for someone who is ill. Darjeeling and Sylhet are both known for them.
    examples:
      - script: কমলা রঙের জামাটা দেখুন।
        english: Have a look at the orange shirt.
      - script: সিলেটের কমলা খুব মিষ্টি।
        english: Sylhet oranges are very sweet.
  - id: dhushor
    script: ধূসর
    romanization: dhushôr
    english: gray
    partOfSpeech: adjective
    searchTerms: [grey]
    usageNote: Use it for skies, dust and cloth, but not for hair, which turns *shada*.
    culturalNote: It has a literary ring. In a clothes shop people say *chhai rông*, “ash color,” or use the English word.
    examples:
      - script: আজ আকাশ ধূসর।
        english: The sky is gray today.
      - script: পুরোনো বাড়িটার রং ধূসর।
        english: The old house is gray.
  - id: mota
    script: মোটা
    romanization: moṭa
    english: thick, fat
    partOfSpeech: adjective
    usageNote: It means thick for books and cloth, coarse for rice and fat for people.
    culturalNote: Relatives may remark on your weight quite freely, often meaning that you look well fed. It can still sting, so don’t return the favor.
    examples:
      - script: এত মোটা বই!
        english: What a thick book!
      - script: একটা মোটা জামা নাও।
        english: Take a thick shirt with you. (familiar)
  - id: norom
    script: নরম
    romanization: nôrom
    english: soft
    partOfSpeech: adjective
    usageNote: It describes food, beds and voices. A person with a *nôrom mon* is softhearted.
    culturalNote: Soft-cooked rice, *nôrom bhat*, is what families give to toddlers and to anyone with an upset stomach.
    examples:
      - script: মিষ্টিটা খুব নরম।
        english: The sweet is very soft.
      - script: বাচ্চার জন্য নরম ভাত লাগবে।
        english: We need soft rice for the baby.
  - id: shokto
    script: শক্ত
    romanization: shôkto
    english: hard, firm
    partOfSpeech: adjective
    usageNote: It is the opposite of *nôrom*. *shôkto kore dhorun* means “hold on tight.”
    culturalNote: Especially in West Bengal it also means “difficult,” so students complain that an exam was *khub shôkto*.
    examples:
      - script: আমটা এখনো শক্ত।
        english: The mango is still hard.
      - script: একটা শক্ত ব্যাগ দিন@dewa।
        english: Please give me a sturdy bag.
  - id: chhotto
    script: ছোট্ট
    romanization: chhoṭṭo
    english: tiny
    partOfSpeech: adjective
    synonyms: [chhoto]
    usageNote: This is *chhoṭo* with the *ṭ* held longer, which makes the thing smaller and dearer. It never means “younger.”
    culturalNote: 'Children’s stories are full of it, and adults use it to make a favor sound painless: *chhoṭṭo êkṭa kaj*, “one tiny job.”'
    examples:
      - script: ওদের একটা ছোট্ট মেয়ে আছে।
        english: They have a tiny little daughter.
      - script: আমার ছোট্ট একটা প্রশ্ন আছে।
        english: I have one tiny question.
