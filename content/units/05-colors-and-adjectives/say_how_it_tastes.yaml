id: say_how_it_tastes
title: How does it taste?
goal: Say how food tastes and how strongly.
grammar: [intensifiers]
tip:
  title: Set the strength just before the adjective.
  text: '*ekṭu jhal* is a little spicy, *khub jhal* is very spicy and *êto jhal!* is “so spicy!” *êkdôm* means “completely,” and with a negative “not at all”: *êkdôm jhal nôy*.'
words:
  - id: jhal
    script: ঝাল
    romanization: jhal
    english: spicy
    partOfSpeech: adjective
    usageNote: This is chili heat, never temperature, which is *gôrom*. It is also a noun, so you can “give” or “eat” *jhal*.
    culturalNote: A raw green chili often sits at the edge of the plate, so that those who want more heat can bite into it between mouthfuls.
    examples:
      - id: say_how_it_tastes_very_spicy
        script: মাছটা খুব ঝাল।
        english: The fish is very spicy.
      - script: আপনি ঝাল খেতে পারেন?
        english: Can you eat spicy food? (polite)
  - id: tok
    script: টক
    romanization: ṭôk
    english: sour
    partOfSpeech: adjective
    usageNote: It pairs with other tastes, as in *ṭôk-mishṭi*, sweet and sour. Plain yogurt is *ṭôk doi*.
    culturalNote: In hot weather, many families cook *ṭôk ḍal*, thin lentils soured with green mango, which is thought to be cooling.
    examples:
      - id: say_how_it_tastes_sour_mango
        script: এই আমটা একটু টক।
        english: This mango is a little sour.
      - script: আমার টক ডাল ভালো লাগে।
        english: I like sour dal.
  - id: khabar
    script: খাবার
    romanization: khabar
    english: food
    partOfSpeech: noun
    usageNote: It is the noun that goes with *khawa*, and means both food and a meal. Don’t mix it up with *khôbor*, “news.”
    culturalNote: Rice meals are eaten with the fingers of the right hand, and everyone washes their hands just before and after.
    examples:
      - script: খাবার খুব ভালো হয়েছে।
        english: The food has turned out very well.
      - id: say_how_it_tastes_like_food
        script: আমার এখানকার খাবার ভালো লাগে।
        english: I like the food here.
  - id: kom
    script: কম
    romanization: kôm
    english: less, few
    partOfSpeech: adjective
    synonyms: [ektu]
    usageNote: 'It is the opposite of *beshi*. Put it after an ingredient to ask for less: *chini kôm*.'
    culturalNote: Tea stalls sweeten generously, so regulars call out *chini kôm* before the spoon goes in.
    examples:
      - id: say_how_it_tastes_less_chili
        script: ঝাল একটু কম দেবেন।
        english: Please make it a little less spicy.
      - script: আজ লোক কম।
        english: There are fewer people today.
  - id: ekdom
    script: একদম
    romanization: êkdôm
    english: completely, at all
    partOfSpeech: adverb
    usageNote: With a positive it means “totally,” as in *êkdôm ṭhik*. With *na* or *nei* it means “not at all.”
    culturalNote: On its own, *êkdôm!* is hearty agreement, like “absolutely!” It is a particular favorite in Kolkata.
    examples:
      - script: চা একদম ঠান্ডা।
        english: The tea is stone cold.
      - script: আমার একদম সময় নেই।
        english: I have no time at all.
  - id: eto
    script: এত
    romanization: êto
    english: so much
    partOfSpeech: adverb
    synonyms: [onek, beshi]
    usageNote: It points to an amount in front of you, and usually carries surprise or complaint. It often teams up with *kêno*.
    culturalNote: Guests cry *êto khabar!* on seeing the table, and the host replies that it is hardly anything.
    examples:
      - script: এত ভাত খেতে পারব না!
        english: I can’t eat this much rice!
      - id: say_how_it_tastes_why_sweet
        script: চা এত মিষ্টি কেন@keno?
        english: Why is the tea so sweet?
  - id: am
    script: আম
    romanization: am
    english: mango
    partOfSpeech: noun
    usageNote: 'A ripe one is *paka am* and a green one *kãcha am*. Count them with *-ṭa*: *charṭa am*, or *charṭe am* in Kolkata.'
    culturalNote: The season peaks around June, when people argue over varieties such as *himshagor* and *lêngṛa*. Rajshahi in Bangladesh and Malda in West Bengal are famous for their orchards.
    examples:
      - script: রাজশাহীর আম খুব মিষ্টি।
        english: Rajshahi mangoes are very sweet.
      - script: আর একটা আম খাবেন?
        english: Will you have another mango? (polite)
exercises:
  - { type: listening, word: am, distractors: [dal, machh, bhat] }
  - { type: flashcard, word: jhal }
  - { type: multipleChoice, word: tok, optionLanguage: bengali, distractors: [jhal, mishti, gorom] }
  - { type: matching, words: [khabar, kom, ekdom, eto] }
  - type: listening
    sentence: say_how_it_tastes_sour_mango
    words: [tok, am]
    distractors:
      - script: এই আমটা খুব মিষ্টি।
        english: This mango is very sweet.
      - script: এই ডালটা একটু টক।
        english: This dal is a little sour.
      - say_how_it_tastes_very_spicy
  - type: multipleChoice
    sentence: say_how_it_tastes_less_chili
    words: [kom, jhal]
    optionLanguage: bengali
    distractors:
      - script: ঝাল একটু বেশি দেবেন।
        english: Please make it a little spicier.
      - script: চিনি@chini একটু কম দেবেন।
        english: Please use a little less sugar.
      - script: ঝাল একদম দেবেন না।
        english: Please don’t make it spicy at all.
  - type: fillBlank
    sentence:
      script: ডালটা একদম ঝাল নয়@noy_is_not।
      english: The dal isn’t spicy at all.
    words: [ekdom]
    gap: একদম
    distractors: [বেশি, খুব]
  - type: fillBlank
    sentence: say_how_it_tastes_why_sweet
    words: [eto]
    gap: এত
    distractors: [একদম, একটু]
  - type: sentenceBuilding
    sentence:
      script: এখানকার খাবার খুব ভালো।
      english: The food here is very good.
    words: [khabar]
    placedTileCount: 1
    spareTiles: [কম, টক]
  - type: dialogue
    setting: At a street stall, trying green mango with chili
    turns:
      - speaker: tanvir
        script: এই নাও, কাঁচা আম। একদম ঝাল না!
        english: Here, have some green mango. It’s not spicy at all!
      - intent: Exclaim that it’s so spicy, and ask for water
        word: eto
        sentence:
          script: এত ঝাল! একটু <পানি|জল> দাও।
          english: So spicy! Give me some water. (familiar)
        distractors:
          - script: এত মিষ্টি! আর একটু দাও।
            english: So sweet! Give me a little more. (familiar)
      - speaker: tanvir
        script: সত্যি? আমার তো শুধু টক লাগছে। আর খাবে না?
        english: Really? To me it just tastes sour. Won’t you have any more?
      - intent: Say you will, but have him ask for less chili
        word: kom
        sentence:
          script: খাব, কিন্তু ঝাল কম দিতে বলো।
          english: I will, but tell him to put in less chili. (familiar)
        distractors:
          - script: খাব, কিন্তু ঝাল বেশি দিতে বলো।
            english: I will, but tell him to put in more chili. (familiar)
          - script: না, এত ঝাল আমি একদম খাব না।
            english: No, I won’t eat anything this spicy at all.
      - speaker: tanvir
        script: ভাই, আর একটা দিন@dewa। বাচ্চাদের মতো, ঝাল কম!
        english: One more, please, brother. Like the children have it, with less chili!
