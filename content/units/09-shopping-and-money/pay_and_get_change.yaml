id: pay_and_get_change
title: Pay and get change
goal: Pay for your shopping and check the change.
grammar: []
tip:
  title: “diye” names what you do it with.
  text: 'Put *diye* after the tool or means, with no ending on the noun: *karḍ diye*, “by card.” It is not the “with” of company, which is *shathe* or *shôngge*. Bengali also has two kinds of change: small notes and coins are *bhangti* or *khuchro*, while the money that you are owed back is *baki ṭaka*.'
words:
  - id: mot_total
    script: মোট
    romanization: moṭ
    english: total
    partOfSpeech: noun
    synonyms: [shob]
    usageNote: Put it before the number or before *kôto*. It totals people and days as well as money.
    culturalNote: At a market stall the seller adds everything up aloud, item by item. It is normal to follow along and ask to hear it again.
    examples:
      - id: pay_and_get_change_total_question
        script: মোট কত হলো?
        english: How much does it come to in total?
      - script: আমরা মোট পাঁচজন।
        english: There are five of us in all.
  - id: bhangti
    script: ভাংতি
    romanization: bhangti
    english: small change
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: খুচরো, romanization: khuchro }
    usageNote: This is small notes and coins, *bhangti* in Bangladesh and *khuchro* in West Bengal. Ask for it with *hôbe?*, “would you have any?”
    culturalNote: Drivers and stallholders are forever short of it. Hand over a large note and the seller may go to the next stall to get it broken.
    examples:
      - id: pay_and_get_change_no_change
        script: আমার কাছে <ভাংতি|খুচরো> নেই।
        english: I don’t have any small change.
      - script: পাঁচশো টাকার <ভাংতি|খুচরো> হবে?
        english: Would you have change for five hundred <taka|rupees>?
  - id: kard
    script: কার্ড
    romanization: karḍ
    english: card
    partOfSpeech: noun
    usageNote: Both *karḍe* and *karḍ diye* mean “by card.” The quickest way to check is *karḍ cholbe?*, “will a card work?”
    culturalNote: Malls and larger restaurants take cards, but small sellers prefer cash or a phone payment, such as bKash in Bangladesh or UPI in India.
    examples:
      - id: pay_and_get_change_pay_by_card
        script: কার্ড দিয়ে@diye টাকা দিতে পারি?
        english: Can I pay by card?
      - script: আমার কার্ডটা কাজ করছে না।
        english: My card isn’t working.
  - id: ferot
    script: ফেরত
    romanization: ferot
    english: back (returned)
    partOfSpeech: adverb
    searchTerms: [refund]
    usageNote: 'It needs a verb: *ferot dewa* is to give back, *ferot newa* to take back and *ferot pawa* to get back.'
    culturalNote: When a neighbor sends over food, many people will not give the dish back empty. It goes home with something of their own in it.
    examples:
      - id: pay_and_get_change_card_back
        script: আমার কার্ডটা ফেরত দিন@dewa।
        english: Give me my card back. (polite)
      - script: বইটা কাল ফেরত দেব।
        english: I’ll give the book back tomorrow.
  - id: baki
    script: বাকি
    romanization: baki
    english: remaining, the rest
    partOfSpeech: adjective
    usageNote: Before a noun it means “the remaining,” and at the end of a sentence, “still to go.” *bakiṭa* is “the rest.”
    culturalNote: Regulars at a corner shop buy *bakite*, on credit, and settle up later. Some shops post a sign asking you not to embarrass them by requesting it.
    examples:
      - id: pay_and_get_change_keep_the_rest
        script: বাকিটা আপনি রাখুন।
        english: You keep the rest. (polite)
      - script: আর দশ মিনিট বাকি।
        english: There are ten minutes to go.
  - id: diye
    script: দিয়ে
    romanization: diye
    english: by means of, using, via
    partOfSpeech: postposition
    synonyms: [shathe, kachhe]
    usageNote: Besides tools, it marks a route, as in *ei dôrja diye*, “through this door,” and what you eat a thing with.
    culturalNote: Rice is the meal and everything else goes with it, so people ask *ki diye bhat khele?*, “what did you have with your rice?”
    examples:
      - script: গরম <পানি|জল> দিয়ে@diye ধুতে হবে।
        english: It has to be washed with hot water.
      - script: ডাল দিয়ে@diye ভাত খাব।
        english: I’ll have rice with dal.
exercises:
  - { type: flashcard, word: bhangti }
  - { type: matching, words: [mot_total, kard, ferot, baki, dam] }
  - type: listening
    sentence: pay_and_get_change_no_change
    words: [bhangti]
    distractors:
      - script: আমার কাছে কার্ড নেই।
        english: I don’t have a card on me.
      - script: আমার কাছে <ভাংতি|খুচরো> আছে।
        english: I have small change.
      - script: আমার কাছে ব্যাগ নেই।
        english: I don’t have a bag with me.
  - type: multipleChoice
    sentence: pay_and_get_change_keep_the_rest
    words: [baki]
    distractors:
      - script: বাকিটা কাল দেব।
        english: I’ll pay the rest tomorrow.
      - script: কার্ডটা আপনি রাখুন।
        english: You keep the card. (polite)
      - script: বাকিটা ফেরত দিন@dewa।
        english: Give the rest back. (polite)
  - type: listening
    sentence:
      script: মোট তিনশো চল্লিশ টাকা।
      english: That’s three hundred forty <taka|rupees> in total.
    words: [mot_total]
    distractors:
      - script: মোট তিনশো পঞ্চাশ টাকা।
        english: That’s three hundred fifty <taka|rupees> in total.
      - script: মোট চারশো চল্লিশ টাকা।
        english: That’s four hundred forty <taka|rupees> in total.
      - script: মোট তিন হাজার টাকা।
        english: That’s three thousand <taka|rupees> in total.
  - type: fillBlank
    sentence: pay_and_get_change_pay_by_card
    words: [diye, kard]
    gap: দিয়ে@diye
    distractors: [জন্য, পর্যন্ত, চেয়ে@cheye]
  - type: sentenceBuilding
    sentence: pay_and_get_change_card_back
    words: [ferot]
    placedTileCount: 1
    spareTiles: [নিন, আমি]
  - type: fillBlank
    sentence:
      script: আমি এখনো বাকি টাকা ফেরত পাইনি।
      english: I haven’t gotten my change back yet.
    words: [ferot, baki]
    gap: পাইনি
    distractors: [পেয়েছি, পাননি, পাব]
  - type: sentenceBuilding
    sentence:
      script: আমি কার্ড দিয়ে@diye কিনেছি।
      english: I bought it by card.
    words: [diye]
    placedTileCount: 1
    spareTiles: [কিনব, জন্য]
  - type: dialogue
    setting: Paying at a neighborhood grocery
    turns:
      - intent: Ask for the total
        word: mot_total
        sentence: pay_and_get_change_total_question
        distractors:
          - script: আর কত বাকি?
            english: How much is still left?
          - script: দোকান কখন বন্ধ হবে?
            english: When will the shop close?
      - speaker: shopkeeper
        script: চারশো পঞ্চাশ টাকা। <ভাংতি|খুচরো> দিন@dewa, কার্ড চলবে না।
        english: Four hundred fifty <taka|rupees>. Small notes, please. We don’t take cards.
      - intent: Say you have no small change and hand over five hundred
        word: bhangti
        script: <ভাংতি|খুচরো> নেই। এই নিন, পাঁচশো।
        english: I have no small change. Here’s five hundred. (polite)
        distractors:
          - script: <ভাংতি|খুচরো> আছে। এই নিন, পঞ্চাশ।
            english: I have small change. Here’s fifty. (polite)
      - speaker: shopkeeper
        script: এই নিন চল্লিশ টাকা।
        english: Here’s forty <taka|rupees>.
      - intent: Point out that he still owes you ten
        word: baki
        script: আরও দশ টাকা বাকি আছে তো।
        english: There’s still ten <taka|rupees> to come.
        distractors:
          - script: দশ টাকা বেশি দিয়েছেন তো।
            english: You’ve given me ten <taka|rupees> too much. (polite)
      - speaker: shopkeeper
        script: ঠিক বলেছেন, ভুল হয়েছে। এই নিন, আবার আসবেন!
        english: You’re right, my mistake. Here you go, and come again!
