id: say_what_is_missing
title: There isn’t any
goal: Say what you don’t have.
grammar: [existential_negation]
tip:
  title: The opposite of achhe is nei.
  text: 'Never add *na* to *achhe*: swap it for *nei*, which is the same for every person. *amar shômoy achhe* is “I have time” and *amar shômoy nei* is “I don’t have time.” For things you carry, add *kachhe*: *amar kachhe ṭaka nei*, “I have no money on me.”'
words:
  - id: nei
    script: নেই
    romanization: nei
    english: there isn’t, to not have
    partOfSpeech: verb
    synonyms: [na]
    usageNote: It replaces *achhi*, *achho*, *achhen* and *achhe* alike, and says both “there is none” and “is not here.”
    culturalNote: In Bangladesh you will very often hear *nai* instead. It means the same, and *nei* is understood everywhere.
    examples:
      - id: say_what_is_missing_no_milk
        script: বাড়িতে দুধ নেই।
        english: There’s no milk in the house.
      - script: বাবা এখন বাড়িতে নেই।
        english: Dad isn’t home right now.
  - id: shomoy
    script: সময়
    romanization: shômoy
    english: time
    partOfSpeech: noun
    usageNote: This is time that you have or lack. *shômoy hôbe?*, “will there be time?”, asks whether someone can fit you in.
    culturalNote: For a visit to someone’s home, the agreed time is usually approximate, and half an hour’s delay seldom needs explaining.
    examples:
      - id: say_what_is_missing_no_time
        script: আজ আমার সময় নেই।
        english: I don’t have time today.
      - script: কাল আপনার সময় হবে?
        english: Will you have time tomorrow? (polite)
  - id: taka
    script: টাকা
    romanization: ṭaka
    english: money, taka
    partOfSpeech: noun
    searchTerms: [rupee]
    usageNote: 'Put the number first and add no plural or classifier: *pãch ṭaka*. On its own it means money in general.'
    culturalNote: It is the name of Bangladesh’s currency, and also what Bengali speakers in India call the rupee.
    examples:
      - script: এই নিন, পাঁচ টাকা।
        english: Here you are, five <taka|rupees>.
      - id: say_what_is_missing_no_money
        script: আমার কাছে টাকা নেই।
        english: I have no money on me.
  - id: shomoshsha
    script: সমস্যা
    romanization: shômoshsha
    english: problem
    partOfSpeech: noun
    usageNote: '*ki shômoshsha?* asks what the trouble is. The person who has the problem takes the possessive: *amar êkṭa shômoshsha achhe*.'
    culturalNote: '*shômoshsha nei* is the stock answer to a small apology, above all in Bangladesh. In Kolkata you will often hear *ôshubidhe nei* instead.'
    examples:
      - id: say_what_is_missing_no_problem
        script: কোনো সমস্যা নেই।
        english: There’s no problem.
      - id: say_what_is_missing_one_problem
        script: একটা সমস্যা আছে।
        english: There’s a problem.
  - id: kono
    script: কোনো
    romanization: kono
    english: any
    partOfSpeech: adjective
    usageNote: It stands before a noun in questions and negatives. With *nei* it makes a firm “no … at all.”
    culturalNote: '*kono bêpar na*, “it’s no big deal,” is a relaxed way to wave off thanks or an apology.'
    examples:
      - script: কোনো খবর আছে?
        english: Is there any news?
      - script: আমার কোনো ভাই নেই।
        english: I don’t have any brothers.
  - id: kichhu
    script: কিছু
    romanization: kichhu
    english: something, some
    partOfSpeech: pronoun
    synonyms: [kono]
    searchTerms: [anything, nothing]
    forms:
      - { script: কিছুই, romanization: kichhui, english: anything at all, grammar: emphatic }
    usageNote: 'There is no separate word for “nothing”: use *kichhu* with *na* or *nei*. Before a noun it means “some.”'
    culturalNote: Hosts hate to see a guest leave unfed, so expect *kichhu khan*, “eat something,” even on a five-minute visit.
    examples:
      - script: কিছু খাবেন?
        english: Will you eat something? (polite)
      - id: say_what_is_missing_nothing_home
        script: বাড়িতে কিছু নেই।
        english: There’s nothing in the house.
  - id: kachhe
    script: কাছে
    romanization: kachhe
    english: near, with (someone)
    partOfSpeech: postposition
    synonyms: [shathe]
    forms:
      - { script: কাছ, romanization: kachh, english: someone’s side (in “from someone”) }
      - { script: কাছেই, romanization: kachhei, english: close by, grammar: emphatic }
    usageNote: It follows a possessive. *amar kachhe* is “on me” or “in my keeping,” while *baṛir kachhe* is “near the house.”
    culturalNote: 'Visits to a person go “to their side”: children run *mayer kachhe*, to their mother, and patients go *ḍaktarer kachhe*, to the doctor.'
    examples:
      - script: আপনার কাছে পাঁচ টাকা আছে?
        english: Do you have five <taka|rupees> on you? (polite)
      - script: আমি রিনার বাড়ির কাছে থাকি।
        english: I live near Rina’s house.
exercises:
  - { type: flashcard, word: nei }
  - { type: multipleChoice, word: shomoy, distractors: [taka, kaj, khobor] }
  - { type: listening, word: shomoshsha, distractors: [shomoy, poribar, bondhu] }
  - { type: matching, words: [taka, kono, kachhe, shomoy] }
  - type: listening
    sentence: say_what_is_missing_no_time
    words: [nei, shomoy]
    distractors:
      - script: আজ আমার কাজ নেই।
        english: I don’t have work today.
      - script: আজ আমার সময় আছে।
        english: I have time today.
      - say_what_is_missing_no_money
  - type: multipleChoice
    sentence: say_what_is_missing_nothing_home
    words: [kichhu]
    distractors:
      - say_what_is_missing_no_milk
      - script: বাড়িতে সব আছে।
        english: We have everything in the house.
      - script: বাড়িতে মিষ্টি আছে।
        english: There are sweets in the house.
  - type: fillBlank
    sentence:
      script: চিনি@chini আছে, কিন্তু দুধ নেই।
      english: There’s sugar, but there’s no milk.
    words: [nei]
    gap: নেই
    distractors: [আছে, আছেন]
  - type: fillBlank
    sentence:
      script: রিনার কাছে টাকা আছে।
      english: Rina has money on her.
    words: [kachhe]
    gap: রিনার
    distractors: [রিনা, রিনাকে]
  - type: sentenceBuilding
    sentence:
      script: আমার কোনো বোন নেই।
      english: I don’t have any sisters.
    words: [kono, nei]
    placedTileCount: 1
    spareTiles: [আছে, আমি]
  - type: dialogue
    setting: At a tea stall with Tanvir, who has just finished his second cup
    turns:
      - speaker: tanvir
        script: স্যাম, একটা সমস্যা আছে। আমার কাছে টাকা নেই!
        english: Sam, there’s a problem. I have no money on me!
      - intent: Reassure him that you have some
        word: shomoshsha
        sentence:
          script: সমস্যা নেই, আমার কাছে আছে।
          english: No problem, I have some on me.
        distractors:
          - script: আমার কাছেও কোনো টাকা নেই।
            english: I don’t have any money on me either.
      - speaker: tanvir
        script: দারুণ! তাহলে আর কিছু খাবে?
        english: Great! Will you have anything else, then?
      - intent: Say no, there’s no time now
        word: shomoy
        sentence:
          script: না, এখন সময় নেই।
          english: No, there’s no time now.
        distractors:
          - script: হ্যাঁ, অনেক সময় আছে।
            english: Yes, there’s plenty of time.
          - script: না, এখন কাজ নেই।
            english: No, there’s no work now.
      - speaker: tanvir
        script: ঠিক আছে, চলো। কাল টাকা আমি দেব!
        english: Okay, let’s go. Tomorrow I’m paying!
