id: eating_out
order: 7
title: Eating out and diet
icon: restaurant
phrases:
  - id: phrase_table_for_two
    script: দুজনের বসার জায়গা হবে?
    english: Do you have a table for two?
  - id: phrase_menu
    script: মেনুটা একটু দেবেন?
    english: Could I have the menu?
  - id: phrase_recommendation
    script: এখানকার কোন খাবারটা সবচেয়ে ভালো?
    english: What’s the best dish here?
  - id: phrase_ingredients
    script: এই খাবারে কী কী দেওয়া আছে?
    english: What is in this dish?
  - id: phrase_vegetarian
    script: আমি নিরামিষ খাই। মাছ বা মাংস খাই না।
    english: I’m vegetarian. I don’t eat fish or meat.
    note: In West Bengal, *niramish* food also leaves out eggs, and often onion and garlic.
  - id: phrase_vegan
    script: আমি মাছ, মাংস, ডিম, দুধ, দই, ঘি বা দুধের তৈরি কিছুই খাই না।
    english: 'I’m vegan: I don’t eat fish, meat, eggs, milk, yogurt, ghee or anything made from milk.'
    note: The word “vegan” is not widely known, so this lists what you avoid.
  - id: phrase_contains_meat_or_fish
    script: এই খাবারে কি মাছ, মাংস বা চিংড়ি আছে?
    english: Is there fish, meat or shrimp in this dish?
  - id: phrase_contains_nuts
    script: এই খাবারে কি কোনো রকম বাদাম বা বাদাম বাটা আছে?
    english: Are there peanuts, other nuts or nut paste in this dish?
  - id: phrase_cooking_oil
    script: এটা কী তেলে রান্না হয়েছে?
    english: What oil was this cooked in?
  - id: phrase_no_beef
    script: আমি গরুর মাংস খাই না।
    english: I don’t eat beef.
    note: Plain *mangsho* on a menu can be any meat, so ask which it is.
  - id: phrase_no_pork
    script: আমি <শূকরের|শুয়োরের> মাংস খাই না।
    english: I don’t eat pork.
  - id: phrase_halal
    script: এই মাংস কি হালাল?
    english: Is this meat halal?
  - id: phrase_no_alcohol
    script: আমি মদ খাই না।
    english: I don’t drink alcohol.
  - id: phrase_is_it_spicy
    script: এটা কি খুব ঝাল?
    english: Is this very spicy?
  - id: phrase_less_spicy
    script: ঝাল খুব কম দেবেন। কাঁচা <মরিচ|লঙ্কা> দেবেন না।
    english: Please make it very mild, with no green chilies.
  - id: phrase_tea_without_sugar
    script: চিনি@chini ছাড়া এক কাপ চা দিন@dewa।
    english: A cup of tea without sugar, please.
    note: Stalls often use sweetened condensed milk, so to avoid sugar altogether ask for *chini chhaṛa lal cha*, black tea without sugar.
  - id: phrase_bottled_water
    script: একটা সিল করা <পানির|জলের> বোতল দিন@dewa।
    english: A sealed bottle of water, please.
  - id: phrase_no_ice
    script: বরফ দেবেন না।
    english: No ice, please.
  - id: phrase_spoon
    script: একটা চামচ দেবেন?
    english: Could I have a spoon?
  - id: phrase_takeout
    script: এটা প্যাক করে@kore দেবেন?
    english: Could you pack this to go?
    note: Takeout is called a “parcel” in both Dhaka and Kolkata.
  - id: phrase_bill
    script: বিলটা দেবেন?
    english: Could I have the bill (check)?
