// Phones decode QR codes themselves; only the web twin has a decoder to set up.
