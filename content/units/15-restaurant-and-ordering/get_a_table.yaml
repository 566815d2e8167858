id: get_a_table
title: Get a table
goal: Ask for a table and see what is on offer.
grammar: []
words:
  - id: resturent
    script: রেস্টুরেন্ট
    romanization: resṭurenṭ
    english: restaurant
    partOfSpeech: noun
  - id: jayga
    script: জায়গা
    romanization: jayga
    english: place, space
    partOfSpeech: noun
  - id: menu
    script: মেনু
    romanization: menu
    english: menu
    partOfSpeech: noun
  - id: ordar
    script: অর্ডার
    romanization: ôrḍar
    english: order
    partOfSpeech: noun
  - id: botol
    script: বোতল
    romanization: botol
    english: bottle
    partOfSpeech: noun
  - id: glas
    script: গ্লাস
    romanization: glas
    english: drinking glass
    partOfSpeech: noun
