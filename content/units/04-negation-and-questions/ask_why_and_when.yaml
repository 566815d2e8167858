id: ask_why_and_when
title: Why and when?
goal: Ask for a reason or a time.
grammar: [question_words]
tip:
  title: Bengali has two words for “when.”
  text: '*kôbe* asks which day and *kôkhon* asks what time of day. Question words usually sit just before the verb and need no *ki*: *apni kôbe ashben?* is “what day will you come?” *kêno*, “why,” is just as much at home at the very end.'
words:
  - id: keno
    script: কেন
    romanization: kêno
    english: why
    partOfSpeech: adverb
    usageNote: 'Put it before the verb or last. In a negative question it likes to follow *na*: *khabe na kêno?*, “why won’t you eat?”'
    culturalNote: A bare *kêno?* can sound like a challenge to an elder, so ask the full question, with the polite verb.
    examples:
      - script: তুমি খাবে না কেন@keno?
        english: Why won’t you eat? (familiar)
      - script: কেন@keno, কোনো সমস্যা আছে?
        english: Why, is there a problem?
  - id: karon
    script: কারণ
    romanization: karon
    english: because, reason
    partOfSpeech: conjunction
    usageNote: 'It opens the clause that gives the reason. As a noun it takes endings: *ei karone*, “for this reason.”'
    culturalNote: 'In quick conversation people often skip it and just give the reason with *to*: *kaj achhe to*, “I have work, you see.”'
    examples:
      - script: আজ যাব না, কারণ কাজ আছে।
        english: I won’t go today, because I have work.
      - script: এর কোনো কারণ নেই।
        english: There’s no reason for this.
  - id: kokhon
    script: কখন
    romanization: kôkhon
    english: when (what time)
    partOfSpeech: adverb
    usageNote: Expect an hour or a part of the day in reply. Keep it apart from *kôkhono*, “ever.”
    culturalNote: '*kôkhon ashbe?* is the classic call from home. Grown children get it too, since dinner often waits for them.'
    examples:
      - id: ask_why_and_when_what_time
        script: আপনি কখন আসবেন?
        english: What time will you come? (polite)
      - script: আজ কখন দেখা হবে?
        english: What time shall we meet today?
  - id: kobe
    script: কবে
    romanization: kôbe
    english: when (what day)
    partOfSpeech: adverb
    synonyms: [kokhon]
    usageNote: The answer is a day, a month or a year. If you already know the day, switch to *kôkhon*.
    culturalNote: At the door, hosts ask *abar kôbe ashben?* It is a way of saying they enjoyed your visit, and needs no exact date.
    examples:
      - id: ask_why_and_when_come_again
        script: আবার কবে আসবেন?
        english: When will you come again? (polite)
      - script: তুমি কবে কলকাতা যাবে?
        english: What day are you going to Kolkata? (familiar)
  - id: pore
    script: পরে
    romanization: pôre
    english: later, after
    partOfSpeech: adverb
    forms:
      - { script: পর, romanization: pôr, english: after }
    usageNote: 'Alone it means “later,” and *ekṭu pôre* is “in a little while.” After a possessive it means “after”: *kajer pôre*.'
    culturalNote: '*pôre dekhbo*, “I’ll see later,” is often a gentle no rather than a promise.'
    examples:
      - script: একটু পরে@pore আসুন।
        english: Please come a little later.
      - script: কাজের পরে@pore দেখা হবে।
        english: See you after work.
  - id: besto
    script: ব্যস্ত
    romanization: bêsto
    english: busy
    partOfSpeech: adjective
    usageNote: 'It describes people and streets. Add *achhen* to ask about this moment: *bêsto achhen?*'
    culturalNote: Phone calls often open with *bêsto?*, which gives the other person a polite way out.
    examples:
      - script: আপনি কি এখন ব্যস্ত?
        english: Are you busy now? (polite)
      - script: মা আজ খুব ব্যস্ত।
        english: Mom is very busy today.
  - id: tai
    script: তাই
    romanization: tai
    english: so, that’s why
    partOfSpeech: conjunction
    synonyms: [tahole]
    usageNote: Give the reason first, then *tai* and the result. This is the reverse of the order with *karon*.
    culturalNote: Listeners keep a story going with *tai?*, “is that so?”, and speakers look for agreement with *tai na?*, “isn’t it?”
    examples:
      - id: ask_why_and_when_no_milk_tea
        script: দুধ নেই, তাই চা হবে না।
        english: There’s no milk, so there won’t be any tea.
      - script: চা খুব গরম, তাই না?
        english: The tea is very hot, isn’t it?
exercises:
  - { type: flashcard, word: keno }
  - { type: multipleChoice, word: besto, distractors: [gorom, boro, thanda] }
  - { type: matching, words: [kokhon, karon, pore, tai, keno] }
  - { type: listening, word: kobe, distractors: [keno, kothay, kemon] }
  - type: listening
    sentence: ask_why_and_when_what_time
    words: [kokhon]
    distractors:
      - script: আপনি কেন@keno আসবেন?
        english: Why will you come? (polite)
      - script: আপনি কোথায় যাবেন?
        english: Where will you go? (polite)
      - script: আপনি কখন খাবেন?
        english: What time will you eat? (polite)
  - type: fillBlank
    sentence:
      script: রিনা কবে আসবে?
      english: What day will Rina come?
    words: [kobe]
    gap: কবে
    distractors: [কেন, কোথায়]
  - type: fillBlank
    sentence:
      script: আমি ব্যস্ত, তাই যাব না।
      english: I’m busy, so I won’t go.
    words: [tai]
    gap: তাই
    distractors: [কারণ, কিন্তু]
  - type: sentenceBuilding
    sentence:
      script: আমি একটু পরে@pore খাব।
      english: I’ll eat a little later.
    words: [pore]
    placedTileCount: 1
    spareTiles: [খাবেন, কখন]
  - type: multipleChoice
    sentence:
      script: যাব না, কারণ সময় নেই।
      english: I won’t go, because there’s no time.
    words: [karon]
    optionLanguage: bengali
    distractors:
      - script: যাব না, কারণ টাকা নেই।
        english: I won’t go, because there’s no money.
      - script: যাব, কারণ সময় আছে।
        english: I’ll go, because there’s time.
      - script: খাব না, কারণ সময় নেই।
        english: I won’t eat, because there’s no time.
  - type: dialogue
    setting: Rina calls with an invitation
    turns:
      - speaker: rina
        script: স্যাম, আজ আমাদের বাড়িতে আসবে?
        english: Sam, will you come to our place today?
      - intent: Say you’re busy today, so you can’t
        word: besto
        sentence:
          script: আজ ব্যস্ত, তাই পারব না।
          english: I’m busy today, so I can’t.
        distractors:
          - script: আজ কাজ নেই, তাই আসব।
            english: I have no work today, so I’ll come.
      - speaker: rina
        script: তাহলে কবে আসবে? মা রোজ জিজ্ঞেস করেন!
        english: Then when will you come? Mom asks every day!
      - intent: Offer tomorrow and ask what time to come
        word: kokhon
        sentence:
          script: কাল পারব। কখন আসব?
          english: I can tomorrow. What time shall I come?
        distractors:
          - script: কাল পারব। কোথায় আসব?
            english: I can tomorrow. Where shall I come?
          - script: কাল পারব না। কবে আসব?
            english: I can’t tomorrow. What day shall I come?
      - speaker: rina
        script: কাজের পরে@pore এসো। আমাদের <সাথে|সঙ্গে> খাবে কিন্তু!
        english: Come after work. You’re eating with us, mind you!
