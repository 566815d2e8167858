id: sit_down_to_eat
title: Sit down to eat
goal: Accept food and praise the meal.
grammar: [future]
tip:
  title: The future has a b in it.
  text: 'End the verb in *-bo* for “I,” *-ben* for *apni* or *uni*, and *-be* for *tumi* or *o*. That is how food is offered and accepted: *machh khaben?* (“will you have fish?”) and *hễ, khabo* (“yes, I will”). Afterward, praise the cook with the set phrase *darun hoyechhe*, “it turned out great.”'
words:
  - id: khawa
    script: খাওয়া
    romanization: khawa
    english: to eat, to drink
    partOfSpeech: verb
    usageNote: In everyday speech you “eat” drinks too, so tea and water take this verb. Offer with *khaben?* and accept with *khabo*.
    culturalNote: Meals are eaten with the fingers of the right hand, washed just before and after. Keep your left hand clean for the glass and the serving spoon.
    examples:
      - script: চা খাবেন?
        english: Will you have some tea? (polite)
      - script: আমি মাছ খাই।
        english: I eat fish.
  - id: bhat
    script: ভাত
    romanization: bhat
    english: rice (cooked)
    partOfSpeech: noun
    usageNote: This is rice once it is cooked, and the raw grain is *chal*. *bhat khawa* often just means having lunch or dinner.
    culturalNote: For many people, a day without rice is a day without a proper meal. Asking whether you have eaten *bhat* is a common way to show care.
    examples:
      - id: sit_down_to_eat_a_little_more_rice_please
        script: আর একটু ভাত দিন@dewa।
        english: A little more rice, please. (polite)
      - script: আমরা এখন ভাত খাব।
        english: We’re going to eat now.
  - id: machh
    script: মাছ
    romanization: machh
    english: fish
    partOfSpeech: noun
    usageNote: Add it after the name of the kind, as in *ilish machh*, hilsa. The same word serves for fish in the river and fish on the plate.
    culturalNote: The saying *machhe bhate bangali* means that fish and rice make a Bengali. It is served on the bone, so go slowly and pick out the bones with your fingers.
    examples:
      - script: তুমি কি মাছ খাবে?
        english: Will you have fish? (familiar)
      - id: sit_down_to_eat_what_kind_of_fish_is_this
        script: এটা কী মাছ?
        english: What kind of fish is this?
  - id: dal
    script: ডাল
    romanization: ḍal
    english: dal, lentils
    partOfSpeech: noun
    usageNote: It names both the dry lentils and the soupy dish you pour over rice. Curl your tongue back for the *ḍ*.
    culturalNote: An invitation to “just some *ḍal-bhat*” is modesty, so expect a full table. In West Bengal dal comes early in the meal, while many in Bangladesh finish with it.
    examples:
      - id: sit_down_to_eat_ill_have_dal_and_rice
        script: আমি ডাল আর ভাত খাব।
        english: I’ll have dal and rice.
      - script: একটু ডাল নিন।
        english: Please have some dal. (polite)
  - id: darun
    script: দারুণ
    romanization: darun
    english: great, wonderful
    partOfSpeech: adjective
    synonyms: [bhalo]
    usageNote: Exclaim it on its own, or put it before a noun. It is already strong, so it doesn’t need *khub*.
    culturalNote: People say it of a meal, a song or a fine shot in cricket. A cook will be watching your first bite, so don’t save it for the end.
    examples:
      - id: sit_down_to_eat_the_fish_turned_out_great
        script: মাছ দারুণ হয়েছে!
        english: The fish turned out great!
      - script: কাল আসবে? দারুণ!
        english: You’re coming tomorrow? Great! (familiar)
  - id: onek
    script: অনেক
    romanization: ônek
    english: a lot, many
    partOfSpeech: adjective
    synonyms: [khub]
    searchTerms: [much]
    usageNote: It goes before a noun for both “much” and “many,” and the noun needs no plural ending.
    culturalNote: In Bangladesh it often stands in for “very,” as in *ônek bhalo*. Kolkata speakers would usually say *khub bhalo* there.
    examples:
      - id: sit_down_to_eat_but_this_is_a_lot_of
        script: এটা তো অনেক ভাত!
        english: But this is a lot of rice!
      - id: sit_down_to_eat_i_have_many_friends_in_dhaka
        script: ঢাকায় আমার অনেক বন্ধু।
        english: I have many friends in Dhaka.
  - id: howa
    script: হওয়া
    romanization: hôwa
    english: to become, to happen
    partOfSpeech: verb
    forms:
      - { script: হোক, romanization: hok, english: may it be, grammar: third_person_wishes }
      - { script: হয়েছে, romanization: hoyechhe, english: 'has become, has turned out, has happened' }
    usageNote: 'Two forms do most of the work: *hôbe*, “it will be” or “that will do,” and *hoyechhe*, “it has turned out.” At a stall, *cha hôbe?* asks whether there is tea to be had.'
    culturalNote: When a host keeps serving, hold your hand over your plate and say *hoyechhe, hoyechhe*, “that’s enough.” One more spoonful usually arrives anyway.
    examples:
      - id: sit_down_to_eat_the_dal_turned_out_very_well
        script: ডাল খুব ভালো হয়েছে।
        english: The dal turned out very well.
      - script: এক কাপ চা হবে?
        english: Could I get a cup of tea?
exercises:
  - { type: listening, word: machh, distractors: [bhat, dal, dudh] }
  - { type: matching, words: [khawa, bhat, dal, onek, howa] }
  - { type: multipleChoice, word: darun, optionLanguage: bengali, distractors: [thanda, chhoto, gorom] }
  - type: listening
    sentence: sit_down_to_eat_ill_have_dal_and_rice
    words: [khawa, dal, bhat]
    distractors:
      - script: আমি মাছ আর ভাত খাব।
        english: I’ll have fish and rice.
      - script: আমাকে ডাল আর ভাত দিন@dewa।
        english: Please give me dal and rice. (polite)
      - script: আমি চা আর মিষ্টি খাব।
        english: I’ll have tea and sweets.
  - type: fillBlank
    sentence:
      script: আপনি কি চা খাবেন?
      english: Will you have tea? (polite)
    words: [khawa]
    gap: খাবেন
    distractors: [খাব, খাবে]
  - type: multipleChoice
    sentence: sit_down_to_eat_i_have_many_friends_in_dhaka
    words: [onek]
    distractors:
      - script: ঢাকায় আমার বোন থাকে।
        english: My sister lives in Dhaka.
      - script: আমার বন্ধু ঢাকায় আসবে।
        english: My friend will come to Dhaka.
      - script: ঢাকায় আমার একটা বাড়ি@bari আছে।
        english: I have a house in Dhaka.
  - type: sentenceBuilding
    sentence: sit_down_to_eat_the_dal_turned_out_very_well
    words: [howa, dal]
    placedTileCount: 1
    spareTiles: [হবে, মাছ]
  - type: fillBlank
    sentence:
      script: আমি কাল আসব।
      english: I’ll come tomorrow.
    words: [asha_come]
    gap: আসব
    distractors: [আসবে, আসবেন]
  - type: sentenceBuilding
    sentence: sit_down_to_eat_a_little_more_rice_please
    words: [bhat]
    placedTileCount: 1
    spareTiles: [ডাল, নিন]
  - type: dialogue
    setting: Lunch with Rina’s parents
    turns:
      - speaker: salma
        script: আজ ইলিশ মাছ। খাবেন তো?
        english: It’s hilsa today. You’ll have some, won’t you?
      - intent: Say yes, you’ll have some
        word: khawa
        script: জি, একটু খাব।
        english: Yes, I’ll have a little.
        distractors:
          - script: জি, একটু বসুন।
            english: Yes, please sit for a moment. (polite)
      - speaker: salma
        script: এই নিন। কেমন হয়েছে?
        english: Here you are. How did it turn out?
      - intent: Praise the fish
        word: darun
        sentence: sit_down_to_eat_the_fish_turned_out_great
        distractors:
          - script: মাছ খুব ঠান্ডা!
            english: The fish is very cold!
          - script: ডাল দারুণ হয়েছে!
            english: The dal turned out great!
      - speaker: salma
        script: তাহলে আর একটু ভাত নিন।
        english: Then have a little more rice.
      - intent: Protest that this is a lot of rice
        word: onek
        sentence: sit_down_to_eat_but_this_is_a_lot_of
        distractors:
          - script: এটা তো গরম ভাত!
            english: But this is hot rice!
