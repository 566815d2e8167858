id: at_the_market
title: At the market
goal: Buy vegetables and eggs by weight or number.
grammar: []
tip:
  title: Say the amount, the item, then “din.”
  text: 'Order by saying the amount, then the item, then *din*, with no word for “of”: *êk keji alu din*. A measure such as *keji* takes the place of the classifier, so you need *-ṭa* only for things sold by the piece: *dôshṭa ḍim*, “ten eggs.” To ask the rate, say *alu kôto kore?*'
words:
  - id: bajar
    script: বাজার
    romanization: bajar
    english: market
    partOfSpeech: noun
    searchTerms: [bazaar]
    usageNote: '*bajare jawa* is going to the market, and *bajar kôra* is doing the food shopping. The groceries you carry home are *bajar* too.'
    culturalNote: Serious shoppers go early, when the fish is freshest. In many families the morning trip is the father’s job and a point of pride.
    examples:
      - id: at_the_market_going_to_market
        script: বাজারে যাচ্ছি, কিছু লাগবে?
        english: I’m going to the market. Do you need anything?
      - script: বাবা রোজ সকালে বাজার করেন।
        english: Dad does the food shopping every morning.
  - id: keji
    script: কেজি
    romanization: keji
    english: kilo
    partOfSpeech: noun
    searchTerms: [kilogram, kg]
    usageNote: 'It is the English letters “kg” read aloud, and it takes no classifier: *dui keji*. *kilo* is common too, especially in Kolkata.'
    culturalNote: Vegetable sellers often quote by the kilo but will happily weigh out less. In Bangladesh a quarter kilo is still called *êk powa*.
    examples:
      - id: at_the_market_kilo_of_potatoes
        script: এক কেজি আলু দিন@dewa।
        english: Give me a kilo of potatoes. (polite)
      - script: মাছটা কয় কেজি হবে?
        english: How many kilos would that fish be?
  - id: adha
    script: আধা
    romanization: adha
    english: half
    partOfSpeech: adjective
    regionalVariant: { region: westBengal, script: আধ, romanization: adh }
    usageNote: 'It goes before a measure: *adha keji* in Bangladesh, *adh keji* in West Bengal. Half of a particular thing is *ôrdhek*.'
    culturalNote: For half a kilo, shoppers often just say *pãchsho*, “five hundred,” and the seller understands grams.
    examples:
      - id: at_the_market_half_kilo_onions
        script: <আধা|আধ> কেজি পেঁয়াজ দিন@dewa।
        english: Give me half a kilo of onions. (polite)
      - script: <আধা|আধ> ঘণ্টা পরে@pore ফিরব।
        english: I’ll be back in half an hour.
  - id: alu
    script: আলু
    romanization: alu
    english: potato
    partOfSpeech: noun
    usageNote: 'In the names of dishes it comes first: *alu bhaja* is fried potato. Keep it apart from *alo*, “light.”'
    culturalNote: Mashed with mustard oil and chili, it is comfort food, called *alu bhôrta* in Bangladesh and *alu sheddho* in West Bengal. Kolkata’s biryani is famous for its big piece of potato.
    examples:
      - script: আলু কত করে@glossary?
        english: How much are the potatoes?
      - script: মাছে একটু আলু দিয়েছি।
        english: I’ve put a little potato in the fish curry.
  - id: shobji
    script: সবজি
    romanization: shobji
    english: vegetables
    partOfSpeech: noun
    usageNote: It needs no plural, and it can mean either raw vegetables or a cooked vegetable dish. Leafy greens have their own word, *shak*.
    culturalNote: Winter is the great vegetable season, when markets pile up with cauliflower, flat beans, peas and new potatoes.
    examples:
      - script: বাজার থেকে@theke সবজি কিনেছি।
        english: I bought vegetables at the market.
      - script: আর একটু সবজি নিন।
        english: Have some more vegetables. (polite)
  - id: dim
    script: ডিম
    romanization: ḍim
    english: egg
    partOfSpeech: noun
    usageNote: Count eggs with the classifier, *duṭo ḍim*, and curl your tongue back for the *ḍ*. Fish roe is *machher ḍim*.
    culturalNote: In Bangladesh eggs are priced by the *hali*, a set of four, and in Kolkata often by the pair. *ghoṛar ḍim*, “a horse’s egg,” means “nothing at all” in both.
    examples:
      - id: at_the_market_six_eggs
        script: <ছয়টা|ছটা> ডিম দিন@dewa।
        english: Give me six eggs. (polite)
      - script: সকালে রোজ একটা ডিম খাই।
        english: I eat an egg every morning.
exercises:
  - { type: matching, words: [alu, shobji, dim, peyaj, machh] }
  - { type: multipleChoice, word: bajar, distractors: [rannaghor, ofish, baranda] }
  - { type: flashcard, word: adha }
  - { type: listening, word: dim, distractors: [dal, dudh, dam] }
  - type: listening
    sentence: at_the_market_half_kilo_onions
    words: [adha, keji]
    distractors:
      - script: এক কেজি পেঁয়াজ দিন@dewa।
        english: Give me a kilo of onions. (polite)
      - script: <আধা|আধ> কেজি চিনি@chini দিন@dewa।
        english: Give me half a kilo of sugar. (polite)
      - script: আট কেজি পেঁয়াজ দিন@dewa।
        english: Give me eight kilos of onions. (polite)
  - type: fillBlank
    sentence: at_the_market_going_to_market
    words: [bajar]
    gap: বাজারে
    distractors: [বাজারের, বাজারটা]
  - type: fillBlank
    sentence:
      script: আমার পাঁচটা ডিম লাগবে।
      english: I need five eggs.
    words: [dim]
    gap: পাঁচটা
    distractors: [পাঁচজন, তিনবার]
  - type: sentenceBuilding
    sentence:
      script: আমি বাজার থেকে@theke সবজি এনেছি।
      english: I’ve brought vegetables from the market.
    words: [shobji, bajar]
    placedTileCount: 2
    spareTiles: [আনব, ডিম]
  - type: sentenceBuilding
    sentence:
      script: <দুই|দু> কেজি আম দিন@dewa।
      english: Give me two kilos of mangoes. (polite)
    words: [keji]
    placedTileCount: 1
    spareTiles: [আলু, দেব]
  - type: dialogue
    setting: At a stall in the morning market
    turns:
      - speaker: shopkeeper
        script: আসুন, আজ সবজি খুব ভালো। কী দেব?
        english: Step up, the vegetables are very good today. What can I get you?
      - intent: Ask for a kilo of potatoes
        word: alu
        sentence: at_the_market_kilo_of_potatoes
        distractors:
          - script: এক কেজি আম দিন@dewa।
            english: Give me a kilo of mangoes. (polite)
          - script: তিন কেজি আলু দিন@dewa।
            english: Give me three kilos of potatoes. (polite)
      - speaker: shopkeeper
        script: এই নিন। আর কিছু? ডিম এইমাত্র এসেছে।
        english: Here you are. Anything else? The eggs have just come in.
      - intent: Ask for six eggs
        word: dim
        sentence: at_the_market_six_eggs
        distractors:
          - script: দশটা ডিম দিন@dewa।
            english: Give me ten eggs. (polite)
          - script: ডিম লাগবে না।
            english: I don’t need eggs.
      - speaker: shopkeeper
        script: ডিমগুলো ওপরে রাখবেন কিন্তু, আলুর নিচে না!
        english: Mind you put the eggs on top, not under the potatoes!
