id: get_well_soon
title: Get well soon
goal: Check on someone and give advice.
grammar: [advice]
tip:
  title: Give advice with “uchit.”
  text: 'Put the person in the possessive, leave the verb in its dictionary form and end with *uchit*: *apnar bisram newa uchit*, “you should rest.” Nothing changes for person except that first word. For “shouldn’t,” add *na* or *nôy* after *uchit*.'
words:
  - id: bisram
    script: বিশ্রাম
    romanization: bisram
    english: rest
    partOfSpeech: noun
    usageNote: 'Rest is something you take or do: *bisram nin* and *bisram korun* are equally good.'
    culturalNote: A guest who has just traveled is told to wash, eat and rest before anything else. In casual talk, many people use the English word “rest.”
    examples:
      - script: আজ বাড়িতে বিশ্রাম নিন।
        english: Rest at home today.
      - script: আমার একটু বিশ্রাম দরকার।
        english: I need a little rest.
  - id: chinta
    script: চিন্তা
    romanization: chinta
    english: worry, thought
    partOfSpeech: noun
    usageNote: '*chinta kôra* is to worry or to think something over. For worry that comes by itself, say *amar chinta hocchhe*.'
    culturalNote: Worrying aloud is a way of showing love. If you will be home late, call, or you will hear how much *chinta* you caused.
    examples:
      - script: চিন্তা করবেন না।
        english: Don’t worry.
      - script: মায়ের জন্য চিন্তা হচ্ছে।
        english: I’m worried about Mom.
  - id: uchit
    script: উচিত
    romanization: uchit
    english: should, proper
    partOfSpeech: adjective
    searchTerms: [ought]
    usageNote: 'Add *chhilo* for “should have”: *amar jawa uchit chhilo*, “I should have gone.”'
    culturalNote: It carries a sense of what is right, so it can sound like a lecture. With an elder, soften it with *ekṭu*, or make a polite request instead.
    examples:
      - script: তোমার ডাক্তার দেখানো উচিত।
        english: You should see a doctor.
      - script: আমার আগে বলা উচিত ছিল।
        english: I should have said so earlier.
  - id: shustho
    script: সুস্থ
    romanization: shustho
    english: healthy, recovered
    partOfSpeech: adjective
    synonyms: [bhalo]
    usageNote: Recovering is *shustho hôwa* and staying healthy is *shustho thaka*. Listen for the first syllable, because *ôshustho* is the opposite.
    culturalNote: '*bhalo thakben, shustho thakben*, “stay well, stay healthy,” is a common way to close a call, a speech or a broadcast.'
    examples:
      - script: তাড়াতাড়ি সুস্থ হয়ে উঠুন।
        english: Get well soon.
      - script: বাবা এখন একদম সুস্থ।
        english: Dad is completely well now.
  - id: durbol
    script: দুর্বল
    romanization: durbôl
    english: weak
    partOfSpeech: adjective
    usageNote: 'For feeling weak, use *laga*: *durbôl lagchhe*. It also describes a weak student or a weak signal.'
    culturalNote: 'Tell a Bengali family that you feel weak and the answer will be food: eggs, milk, fish stew or green coconut water.'
    examples:
      - script: শরীরটা খুব দুর্বল লাগছে।
        english: I feel very weak.
      - script: ছেলেটা ইংরেজিতে একটু দুর্বল।
        english: The boy is a little weak in English.
  - id: koma
    script: কমা
    romanization: kôma
    english: to decrease
    partOfSpeech: verb
    synonyms: [komano]
    usageNote: 'Things go down by themselves with *kôma*: *jôr komechhe*, “the fever has dropped.” When someone brings them down, the verb is *kômano*.'
    culturalNote: Visitors to a sickbed often open with the single word *komechhe?*, “has it eased?” Everyone already knows which ailment is meant.
    examples:
      - script: ব্যথা একটু কমেছে।
        english: The pain has eased a little.
      - script: মাছের দাম কমছে না।
        english: The price of fish isn’t coming down.
exercises:
  - { type: multipleChoice, word: bisram, distractors: [chinta, oshudh, porikkha] }
  - { type: listening, word: durbol, distractors: [shustho, klanto, khali] }
  - { type: matching, words: [chinta, uchit, shustho, koma, bisram] }
  - type: listening
    sentence:
      script: জ্বর এখনো কমেনি।
      english: The fever hasn’t gone down yet.
    words: [koma]
    distractors:
      - script: জ্বর একটু কমেছে।
        english: The fever has gone down a little.
      - script: কাশি এখনো কমেনি।
        english: The cough hasn’t eased yet.
      - script: জ্বর আবার এসেছে।
        english: The fever has come back.
  - type: fillBlank
    sentence:
      script: আপনার বিশ্রাম নেওয়া উচিত।
      english: You should rest. (polite)
    words: [uchit, bisram]
    gap: নেওয়া
    distractors: [নিতে, নিন, নেবেন]
  - type: multipleChoice
    sentence:
      script: মা এখন সুস্থ।
      english: Mom is well now.
    words: [shustho]
    optionLanguage: bengali
    distractors:
      - script: মা এখন অসুস্থ।
        english: Mom is sick now.
      - script: মা এখনো দুর্বল।
        english: Mom is still weak.
      - script: মা এখন ব্যস্ত।
        english: Mom is busy now.
  - type: fillBlank
    sentence:
      script: তোমার আজ বাইরে যাওয়া উচিত না।
      english: You shouldn’t go out today. (familiar)
    words: [uchit]
    gap: তোমার
    distractors: [তুমি, তোমরা]
  - type: sentenceBuilding
    sentence:
      script: এত চিন্তা করবেন না।
      english: Don’t worry so much. (polite)
    words: [chinta]
    placedTileCount: 1
    spareTiles: [বিশ্রাম, করব]
  - type: sentenceBuilding
    sentence:
      script: আপনার রোজ ওষুধ খাওয়া উচিত।
      english: You should take your medicine every day. (polite)
    words: [uchit]
    placedTileCount: 2
    spareTiles: [খেতে, খাবেন]
  - type: dialogue
    setting: Visiting Bimal, who has had a fever
    turns:
      - speaker: bimal
        script: এসো, স্যাম। তিন দিন@din ধরে@dhore শুয়ে আছি, আর ভালো লাগছে না।
        english: Come in, Sam. I’ve been in bed for three days, and I’m tired of it.
      - intent: Ask whether his fever has gone down
        word: koma
        script: আপনার জ্বর কমেছে?
        english: Has your fever gone down? (polite)
        distractors:
          - script: আপনার ঘুম হয়েছে?
            english: Did you get some sleep? (polite)
          - script: আপনার কাশি হয়েছে?
            english: Do you have a cough? (polite)
      - speaker: bimal
        script: কমেছে, শুধু একটু দুর্বল লাগছে। বিকেলে খেলা দেখতে যাব!
        english: It has. I just feel a bit weak. I’m going to watch the game this afternoon!
      - intent: Gently advise him to rest today
        word: uchit
        script: আজ আপনার একটু বিশ্রাম নেওয়া উচিত।
        english: You should rest a little today. (polite)
        distractors:
          - script: আজ আপনার একটু বাইরে যাওয়া উচিত।
            english: You should go out for a bit today. (polite)
          - script: আজ আমার একটু বিশ্রাম নেওয়া উচিত।
            english: I should rest a little today.
      - speaker: bimal
        script: তুমিও মিতার মতো কথা বলছ! আচ্ছা, যাব না।
        english: Now you sound just like Mita! All right, I won’t go.
