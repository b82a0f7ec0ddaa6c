[["Mayabandar",65668,62958,0],["Diglipur",65809,62424,0],["Rangat",65686,63561,0],["Bakultala",65608,63563,0],["Betapur",65663,63246],["Kishorinagar",65631,62591]]
