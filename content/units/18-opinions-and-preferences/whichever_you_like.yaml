id: whichever_you_like
title: Whichever you like
goal: Leave a choice to someone or explain your own.
grammar: [relative_pairs]
tip:
  title: A j-word sets it up, and its partner answers.
  text: 'Linking words that start with *j* come in pairs: *jeṭa … sheṭa*, *jekhane … shekhane*, *jêmon … têmon*, *jôto … tôto* and *ja … tai*. The *j* half comes first, the reverse of English: *jeṭa bhalo lage, sheṭa nin* is “take the one you like.”'
words:
  - id: ja
    script: যা
    romanization: ja
    english: whatever, what (linking clauses)
    partOfSpeech: pronoun
    synonyms: [ki_what]
    usageNote: It means “what” in statements, never in questions, and is answered by *ta* or *tai*. *ja khushi* is “whatever you please.”
    culturalNote: Asked what they would like to eat, polite guests say that whatever is in the house will do. The host then cooks five dishes anyway.
    examples:
      - id: whichever_you_like_ja_1
        script: যা@ja আছে, তাই@sheta খাব।
        english: I’ll eat whatever there is.
      - script: আপনি যা@ja ভালো মনে করেন।
        english: Whatever you (polite) think best.
  - id: jeta
    script: যেটা
    romanization: jeṭa
    english: the one that
    partOfSpeech: pronoun
    searchTerms: [whichever]
    forms:
      - { script: যেগুলো, romanization: jegulo, english: the ones that }
    usageNote: Use it for one thing out of several, and follow up with *sheṭa*. For a person, use *je* instead.
    culturalNote: Cloth sellers happily unfold dozens of saris and tell you to take whichever you like. Looking at them all does not oblige you to buy.
    examples:
      - id: whichever_you_like_jeta_1
        script: যেটা ভালো লাগে, সেটা নিন।
        english: Take the one you (polite) like.
      - script: কাল যেটা কিনলাম, সেটা কোথায়?
        english: Where’s the one I bought yesterday?
  - id: jekhane
    script: যেখানে
    romanization: jekhane
    english: where (linking clauses)
    partOfSpeech: adverb
    synonyms: [kothay]
    searchTerms: [wherever]
    usageNote: Its partner is *shekhane*. With *-i* added, *jekhanei* means “no matter where.”
    culturalNote: 'A proverb says *jekhane bagher bhôy, shekhane shondha hôy*: night falls just where you fear the tiger.'
    examples:
      - script: যেখানে জায়গা পাবেন, সেখানে বসুন।
        english: Sit wherever you (polite) find room.
      - id: whichever_you_like_jekhane_2
        script: আমি যেখানে থাকি, সেখানে খুব শীত।
        english: It’s very cold where I live.
  - id: jemon
    script: যেমন
    romanization: jêmon
    english: as, for example
    partOfSpeech: conjunction
    synonyms: [moto]
    usageNote: Paired with *têmon* it means “just as.” Alone it introduces examples, and *jêmon?* asks “such as?”
    culturalNote: The saying *jêmon kôrmo têmon fôl*, “as the deed, so the fruit,” is the Bengali “you reap what you sow.”
    examples:
      - id: whichever_you_like_jemon_1
        script: যেমন মা, তেমন মেয়ে।
        english: Like mother, like daughter.
      - script: আমি মাছ ভালোবাসি, যেমন ইলিশ।
        english: I love fish, hilsa for example.
  - id: temon
    script: তেমন
    romanization: têmon
    english: like that, particularly
    partOfSpeech: adverb
    synonyms: [moto, jemon]
    usageNote: 'Apart from answering *jêmon*, it mostly appears with a negative: *têmon bhalo na* is “not that good.”'
    culturalNote: It makes criticism gentle and troubles small. *têmon kichhu na*, “nothing much,” is the stock reply when someone asks what is wrong.
    examples:
      - id: whichever_you_like_temon_1
        script: আজ তেমন গরম নেই।
        english: It isn’t particularly hot today.
      - script: যেমন চেয়েছিলাম, তেমনই হয়েছে।
        english: It has turned out just as I wanted.
  - id: joto
    script: যত
    romanization: jôto
    english: as much as
    partOfSpeech: adjective
    usageNote: It is the linking partner of the question word *kôto*. *jôto khushi* means “as much as you like.”
    culturalNote: 'The Bengali mystic Ramakrishna is remembered for *jôto môt tôto pôth*: there are as many paths as there are beliefs.'
    examples:
      - script: যত খুশি খাও।
        english: Eat as much as you (familiar) like.
      - script: যত তাড়াতাড়ি সম্ভব আসুন।
        english: Please come as soon as possible.
  - id: toto
    script: তত
    romanization: tôto
    english: that much
    partOfSpeech: adjective
    synonyms: [eto]
    usageNote: After *jôto* it gives “the more … the more.” With a negative it means “not all that.”
    culturalNote: Elders may calm an overexcited child with *jôto hashi tôto kanna*, “as much laughter, so many tears.”
    examples:
      - id: whichever_you_like_toto_1
        script: যত শিখছি, তত ভালো লাগছে।
        english: The more I learn, the more I like it.
      - script: বাংলা তত কঠিন নয়@noy_is_not।
        english: Bengali isn’t all that hard.
exercises:
  - { type: flashcard, word: jeta }
  - { type: matching, words: [ja, jekhane, jemon, joto, jeta] }
  - { type: listening, word: jekhane, distractors: [shekhane, jokhon, kothao] }
  - type: multipleChoice
    sentence: whichever_you_like_ja_1
    words: [ja]
    distractors:
      - script: যা@ja আছে, তাই@sheta দেব।
        english: I’ll give whatever there is.
      - script: কিছু নেই, তাই খাব না।
        english: There’s nothing, so I won’t eat.
      - script: যখন সময় পাব, তখন খাব।
        english: I’ll eat when I have time.
  - type: fillBlank
    sentence: whichever_you_like_jeta_1
    words: [jeta]
    gap: সেটা
    distractors: [সেখানে, তখন, তত]
  - type: listening
    sentence: whichever_you_like_temon_1
    words: [temon]
    distractors:
      - script: আজ ভীষণ গরম।
        english: It’s terribly hot today.
      - script: আজ তেমন ভিড় নেই।
        english: It isn’t particularly crowded today.
      - script: আজ একদম বাতাস নেই।
        english: There’s no breeze at all today.
  - type: fillBlank
    sentence: whichever_you_like_toto_1
    words: [joto, toto]
    gap: তত
    distractors: [কত, যেটা, সেখানে]
  - type: sentenceBuilding
    sentence: whichever_you_like_jekhane_2
    words: [jekhane]
    placedTileCount: 3
    spareTiles: [তখন, তত]
  - type: fillBlank
    sentence: whichever_you_like_jemon_1
    words: [jemon, temon]
    gap: যেমন
    distractors: [কেমন, যখন, যত]
  - type: dialogue
    setting: Choosing a tunic with Rina
    turns:
      - speaker: rina
        script: নীলটা নেবে, নাকি সবুজটা?
        english: Will you take the blue one or the green one?
      - intent: Say you will take whichever she likes
        word: jeta
        script: তোমার যেটা পছন্দ, সেটাই নেব।
        english: I’ll take whichever you (familiar) like.
        distractors:
          - script: যেটা সবচেয়ে সস্তা, সেটাই নেব।
            english: I’ll take whichever is cheapest.
          - script: তোমার যেটা পছন্দ, সেটা নেব না।
            english: I won’t take the one you (familiar) like.
      - speaker: rina
        script: তাহলে নীলটা। যত দেখছি, তত ভালো লাগছে। এবার কোথায় খাবে?
        english: The blue, then. The more I look, the more I like it. Now, where do you want to eat?
      - intent: Say you will go wherever she takes you
        word: jekhane
        script: তুমি যেখানে নিয়ে যাবে, সেখানেই যাব।
        english: I’ll go wherever you (familiar) take me.
        distractors:
          - script: তুমি যখন নিয়ে যাবে, তখনই যাব।
            english: I’ll go whenever you (familiar) take me.
      - speaker: rina
        script: যা@ja বলি, তাতেই তুমি রাজি! তানভীর কেন তোমার মতো না?
        english: You agree to whatever I say! Why isn’t Tanvir like you?
