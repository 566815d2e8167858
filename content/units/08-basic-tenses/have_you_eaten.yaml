id: have_you_eaten
title: Have you eaten?
goal: Say what you have already done.
grammar: [present_perfect]
tip:
  title: An “e” in the middle means it is done.
  text: '*korchhi* is “I’m doing,” while *korechhi* is “I have done,” with the same endings for each person: *korechho*, *korechhen*, *korechhe*. Short verbs change more, so learn *kheyechhi* (eaten), *peyechhi* (got), *eshechhi* (come) and *hoyechhe* (happened) as they are. Bengali also uses this tense for much that English puts in the simple past.'
words:
  - id: shesh
    script: শেষ
    romanization: shesh
    english: end, finished
    partOfSpeech: noun
    usageNote: 'You finish something with *shesh kôra*, and it ends by itself with *shesh hôwa*. After a noun, *shesh* alone means it has run out: *chini shesh*.'
    culturalNote: An empty plate tends to be refilled. To show that you really have finished, hold your hand over it and say *ar na*, “no more.”
    examples:
      - script: কাজ শেষ হয়েছে।
        english: The work is finished.
      - script: চিনি@chini একদম শেষ।
        english: We’re completely out of sugar.
  - id: shuru
    script: শুরু
    romanization: shuru
    english: start
    partOfSpeech: noun
    searchTerms: [begin]
    usageNote: 'It pairs with two verbs: a person starts something with *shuru kôra*, and an event begins with *shuru hôwa*.'
    culturalNote: At a meal, people wait for the eldest or the guest to begin. *shuru korun* from your host is your cue.
    examples:
      - id: have_you_eaten_game_started
        script: খেলা শুরু হয়েছে।
        english: The game has started.
      - script: আপনারা শুরু করুন, আমি আসছি।
        english: You all start, I’m coming. (polite)
  - id: pawa
    script: পাওয়া
    romanization: pawa
    english: to get, to find
    partOfSpeech: verb
    searchTerms: [receive]
    usageNote: '*peyechhi* is both “I got it” and “I found it.” Don’t mix up *pai*, “I get,” with *pari*, “I can.”'
    culturalNote: 'Bodily urges “get” you in Bengali, and families announce them freely: *ghum peyechhe* is all you need to say to be sent off to bed.'
    examples:
      - id: have_you_eaten_found_key
        script: চাবিটা পেয়েছি!
        english: I’ve found the key!
      - script: ভালো মিষ্টি কোথায় পাব?
        english: Where can I get good sweets?
  - id: eimatro
    script: এইমাত্র
    romanization: eimatro
    english: just now
    partOfSpeech: adverb
    usageNote: Put it before a verb in the perfect or the past. It only looks back; for “right away,” say *êkhoni*.
    culturalNote: '*eimatro kheyechhi*, “I’ve just eaten,” is the standard way to fend off food. It may spare you a full meal, but seldom the tea and sweets.'
    examples:
      - script: এইমাত্র খেয়েছি।
        english: I’ve just eaten.
      - script: বাবা এইমাত্র অফিস থেকে@theke ফিরেছেন।
        english: Dad has just come back from the office.
  - id: khide
    script: খিদে
    romanization: khide
    english: hunger
    partOfSpeech: noun
    searchTerms: [hungry]
    usageNote: 'Hunger happens to you, so the verb never changes for the person: *amar khide peyechhe*. In Bangladesh you will often hear *khida legechhe* too.'
    culturalNote: Mention hunger in someone’s home and food will appear within minutes. *kheyechho?*, “have you eaten?”, is as much affection as inquiry.
    examples:
      - id: have_you_eaten_very_hungry
        script: আমার খুব খিদে পেয়েছে।
        english: I’m really hungry.
      - script: এখন একদম খিদে নেই।
        english: I’m not hungry at all right now.
  - id: jinish
    script: জিনিস
    romanization: jinish
    english: thing
    partOfSpeech: noun
    usageNote: It is mainly for things you can touch, and *jinishpôtro* is “belongings.” A thing you want to say is a *kôtha*.
    culturalNote: Sellers vouch for their goods with *bhalo jinish*, “it’s good stuff,” especially just after you have questioned the price.
    examples:
      - id: have_you_eaten_brought_something
        script: তোমার জন্য একটা জিনিস এনেছি।
        english: I’ve brought something for you. (familiar)
      - script: জিনিসগুলো কোথায় রেখেছেন?
        english: Where have you put the things? (polite)
exercises:
  - { type: flashcard, word: khide }
  - { type: matching, words: [shesh, shuru, pawa, jinish, eimatro] }
  - type: listening
    sentence: have_you_eaten_game_started
    words: [shuru]
    distractors:
      - script: খেলা শেষ হয়েছে।
        english: The game has ended.
      - script: খেলা শুরু হবে।
        english: The game will start.
      - script: গান@gan শুরু হয়েছে।
        english: The song has started.
  - type: multipleChoice
    sentence: have_you_eaten_found_key
    words: [pawa]
    optionLanguage: bengali
    distractors:
      - script: চাবিটা এনেছি!
        english: I’ve brought the key!
      - script: চাবিটা পাচ্ছি না!
        english: I can’t find the key!
      - script: চশমাটা পেয়েছি!
        english: I’ve found the glasses!
  - type: fillBlank
    sentence:
      script: আপনি খেয়েছেন?
      english: Have you eaten? (polite)
    words: [khawa]
    gap: খেয়েছেন
    distractors: [খাচ্ছেন, খাবেন, খেয়েছি]
  - type: multipleChoice
    sentence:
      script: মিতা এইমাত্র এসেছে।
      english: Mita has just arrived.
    words: [eimatro]
    distractors:
      - script: মিতা এখন আসছে।
        english: Mita is coming now.
      - script: মিতা পরে@pore আসবে।
        english: Mita will come later.
      - script: মিতা আবার এসেছে।
        english: Mita has come again.
  - type: sentenceBuilding
    sentence: have_you_eaten_brought_something
    words: [jinish]
    placedTileCount: 2
    spareTiles: [আনব, দুটো]
  - type: fillBlank
    sentence: have_you_eaten_very_hungry
    words: [khide]
    gap: আমার
    distractors: [আমি, আমরা]
  - type: sentenceBuilding
    sentence:
      script: আমি সব কাজ শেষ করেছি।
      english: I’ve finished all the work.
    words: [shesh]
    placedTileCount: 2
    spareTiles: [শুরু, করেছে]
  - type: dialogue
    setting: You get home to find Salma setting the table
    turns:
      - speaker: salma
        script: এসেছ? দুপুরে কিছু খেয়েছ?
        english: You’re back! Did you have any lunch?
      - intent: Say you only had tea and you are really hungry
        word: khide
        script: শুধু চা খেয়েছি। খুব খিদে পেয়েছে।
        english: I only had tea. I’m really hungry.
        distractors:
          - script: এইমাত্র ভাত খেয়েছি। খিদে নেই।
            english: I’ve just had rice. I’m not hungry.
      - speaker: salma
        script: শুধু চা! বসো, রান্না এইমাত্র শেষ হয়েছে।
        english: Only tea! Sit down, I’ve just finished cooking.
      - intent: Ask what she has cooked
        word: ranna_kora
        script: কী রান্না করেছেন?
        english: What have you cooked? (polite)
        distractors:
          - script: কখন রান্না করবেন?
            english: When will you cook? (polite)
          - script: কোথায় রান্না করেছেন?
            english: Where did you cook? (polite)
      - speaker: salma
        script: বেশি কিছু না। ডাল, সবজি, ডিম, মাছ, মাংস আর মিষ্টি। শুরু করো!
        english: Nothing much. Dal, vegetables, eggs, fish, meat and sweets. Go ahead and start!
