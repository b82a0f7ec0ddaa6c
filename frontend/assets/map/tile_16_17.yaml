[["Campbell Bay",67111,71688,0]]
